import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import QueryList from '../../components/QueryList';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import SectionTitle from '../../components/SectionTitle';
import {useSpecialties} from '../../network/hospitals';
import type {EARLIEST_SLOTS} from '../../routes/hospitals';
import type {ScreenProps} from '../../routes/route';
import type {Theme} from '../../styles/theme';
import {useStyles} from '../../styles/ThemeProvider';
import EarliestSlotList from './EarliestSlotList';

const SpecialtyList = ({onSelect}: {onSelect(name: string): void}) => {
  const {t} = useTranslation();
  const query = useSpecialties();
  return (
    <QueryList
      query={query}
      items={query.data}
      header={<SectionTitle title={t('hospitals.earliest.specialties')} />}
      empty={{
        icon: 'stethoscope',
        title: t('hospitals.departments.empty'),
        text: t('hospitals.comeBack'),
      }}>
      {({name, hospitalCount}) => (
        <Row
          icon="stethoscope"
          title={name}
          caption={t('hospitals.earliest.hospitalCount', {
            count: hospitalCount,
          })}
          onPress={() => {
            Keyboard.dismiss();
            onSelect(name);
          }}
        />
      )}
    </QueryList>
  );
};

const EarliestSlotsScreen = ({route}: ScreenProps<typeof EARLIEST_SLOTS>) => {
  const {query = '', patientId} = route.params;
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const [searchText, setSearchText] = useState(query);
  return (
    <Screen title={t('hospitals.earliest.title')}>
      <View style={styles.search}>
        <SearchField
          label={t('hospitals.earliest.search')}
          value={searchText}
          onChange={setSearchText}
        />
      </View>
      {searchText.trim() ? (
        <EarliestSlotList searchText={searchText} patientId={patientId} />
      ) : (
        <SpecialtyList onSelect={setSearchText} />
      )}
    </Screen>
  );
};

const createStyles = ({gutter}: Theme) =>
  StyleSheet.create({search: {padding: gutter, paddingBottom: 2}});

export default EarliestSlotsScreen;
