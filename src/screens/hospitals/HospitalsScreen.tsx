import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import Inline from '../../components/Inline';
import QueryList from '../../components/QueryList';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import {useHospitals} from '../../network/hospitals';
import {
  DEPARTMENTS,
  EARLIEST_SLOTS,
  MY_APPOINTMENTS,
  WAITLIST,
} from '../../routes/hospitals';
import {useRouter} from '../../routes/useRouter';

const HospitalsScreen = () => {
  const {t} = useTranslation();
  const router = useRouter();
  const hospitals = useHospitals();
  return (
    <Screen title={t('hospitals.list.title')}>
      <QueryList
        query={hospitals}
        items={hospitals.data}
        empty={{
          icon: 'hospital-building',
          title: t('hospitals.list.empty'),
          text: t('hospitals.comeBack'),
        }}
        header={
          <>
            <Rows>
              <Row
                icon="calendar-search"
                title={t('hospitals.earliest.action')}
                caption={t('hospitals.earliest.caption')}
                onPress={() => router.open(EARLIEST_SLOTS, {})}
              />
              <Row
                icon="calendar-check-outline"
                title={t('hospitals.mine.title')}
                caption={t('hospitals.mine.caption')}
                onPress={() => router.open(MY_APPOINTMENTS)}
              />
              <Row
                icon="account-clock-outline"
                title={t('hospitals.waitlist.title')}
                caption={t('hospitals.waitlist.caption')}
                onPress={() => router.open(WAITLIST)}
              />
            </Rows>
            <SectionTitle title={t('hospitals.list.choose')} />
          </>
        }>
        {({id, name, district, grade}) => (
          <Row
            icon="hospital-building"
            tone="bad"
            title={name}
            onPress={() => router.open(DEPARTMENTS, {hospitalId: id})}>
            <Inline>
              <Chip label={t('hospitals.grade', {grade, context: grade})} />
              <AppText kind="caption">{district}</AppText>
            </Inline>
          </Row>
        )}
      </QueryList>
    </Screen>
  );
};

export default HospitalsScreen;
