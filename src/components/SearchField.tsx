import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput} from 'react-native';
import type {Theme} from '../styles/theme';
import {useStyles, useTheme} from '../styles/ThemeProvider';
import Card from './Card';
import Icon from './Icon';
import IconButton from './IconButton';

const MAX_LABEL_FONT_SIZE = 18;

interface Props {
  label: string;
  value: string;
  onChange(value: string): void;
  autoFocus?: boolean;
}

const SearchField = ({label, value, onChange, autoFocus}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {colors, type} = useTheme();
  // A placeholder cannot wrap, so enlarged text uses a short one.
  const placeholder =
    type.body.fontSize > MAX_LABEL_FONT_SIZE ? t('common.search') : label;
  return (
    <Card style={styles.box}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.secondary}
        // The theme's font sizes already include the system font scale.
        allowFontScaling={false}
        cursorColor={colors.action}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value ? (
        <IconButton
          icon="close"
          color="secondary"
          label={t('common.clear')}
          onPress={() => onChange('')}
        />
      ) : null}
    </Card>
  );
};

const createStyles = ({colors, touch, type, gap}: Theme) =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 4,
      padding: 0,
      paddingLeft: gap,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: touch,
      paddingHorizontal: 4,
      color: colors.text,
      fontSize: type.body.fontSize,
    },
  });

export default SearchField;
