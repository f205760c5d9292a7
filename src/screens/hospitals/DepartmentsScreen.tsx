import {useTranslation} from 'react-i18next';
import QueryList from '../../components/QueryList';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import {useDepartments, useHospitals} from '../../network/hospitals';
import {DOCTORS, type DEPARTMENTS} from '../../routes/hospitals';
import type {ScreenProps} from '../../routes/route';
import {useRouter} from '../../routes/useRouter';
import {joinCaption} from '../../shared/utils/joinCaption';
import {useVisitFormatter} from './useVisitFormatter';

const DepartmentsScreen = ({route}: ScreenProps<typeof DEPARTMENTS>) => {
  const {hospitalId} = route.params;
  const {t} = useTranslation();
  const formatter = useVisitFormatter();
  const router = useRouter();
  const hospital = useHospitals().data?.find(({id}) => id === hospitalId);
  const departments = useDepartments(hospitalId);
  return (
    <Screen title={hospital?.name ?? t('hospitals.departments.title')}>
      <QueryList
        query={departments}
        items={departments.data}
        empty={{
          icon: 'stethoscope',
          title: t('hospitals.departments.empty'),
          text: t('hospitals.comeBack'),
        }}
        header={<SectionTitle title={t('hospitals.departments.choose')} />}>
        {department => (
          <Row
            icon="stethoscope"
            title={department.name}
            caption={joinCaption(
              department.location,
              formatter.formatAgeLimits(department),
            )}
            onPress={() => router.open(DOCTORS, {departmentId: department.id})}
          />
        )}
      </QueryList>
    </Screen>
  );
};

export default DepartmentsScreen;
