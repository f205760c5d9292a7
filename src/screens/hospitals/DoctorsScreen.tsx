import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import QueryList from '../../components/QueryList';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import {useDoctors, useSlots} from '../../network/hospitals';
import {SLOT_PICKER, type DOCTORS} from '../../routes/hospitals';
import type {ScreenProps} from '../../routes/route';
import {useRouter} from '../../routes/useRouter';
import {joinCaption} from '../../shared/utils/joinCaption';
import DoctorInitials from './DoctorInitials';
import {useVisitFormatter} from './useVisitFormatter';

const DoctorsScreen = ({route}: ScreenProps<typeof DOCTORS>) => {
  const {departmentId} = route.params;
  const {t} = useTranslation();
  const formatter = useVisitFormatter();
  const router = useRouter();
  const doctors = useDoctors(departmentId);
  const week = useSlots(departmentId).data;
  return (
    <Screen
      title={week?.department.name ?? t('hospitals.doctors.title')}
      footer={
        <Button
          label={t('hospitals.doctors.any')}
          onPress={() => router.open(SLOT_PICKER, {departmentId})}
        />
      }>
      <QueryList
        query={doctors}
        items={doctors.data}
        empty={{
          icon: 'doctor',
          title: t('hospitals.doctors.empty'),
          text: t('hospitals.comeBack'),
        }}
        header={
          <SectionTitle
            title={t('hospitals.doctors.choose')}
            note={week?.hospital.name}
          />
        }>
        {doctor => {
          const earliestSlot = week?.items.find(
            slot => slot.doctorId === doctor.id && slot.remaining > 0,
          );
          return (
            <Row
              leading={<DoctorInitials name={doctor.name} />}
              title={doctor.name}
              caption={joinCaption(doctor.title, doctor.specialty)}
              onPress={() =>
                router.open(SLOT_PICKER, {departmentId, doctorId: doctor.id})
              }>
              {week && (
                <AppText
                  kind="label"
                  color={earliestSlot ? 'good' : 'secondary'}>
                  {earliestSlot
                    ? t('hospitals.doctors.soonest', {
                        when: formatter.formatTime(earliestSlot),
                      })
                    : t('hospitals.doctors.noneFree')}
                </AppText>
              )}
            </Row>
          );
        }}
      </QueryList>
    </Screen>
  );
};

export default DoctorsScreen;
