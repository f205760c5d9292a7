import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import Page from '../../components/Page';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import type {Theme} from '../../styles/theme';
import {useStyles} from '../../styles/ThemeProvider';
import SearchResults from './SearchResults';

const SearchScreen = () => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const [text, setText] = useState('');
  return (
    <Screen title={t('common.search')}>
      <View style={styles.field}>
        <SearchField
          autoFocus
          label={t('home.search.placeholder')}
          value={text}
          onChange={setText}
        />
      </View>
      <Page onScrollBeginDrag={Keyboard.dismiss}>
        <SearchResults query={text.trim()} />
      </Page>
    </Screen>
  );
};

const createStyles = ({gutter}: Theme) =>
  StyleSheet.create({field: {padding: gutter, paddingBottom: 2}});

export default SearchScreen;
