import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Patient} from '../../../domain/hospitals/schemas';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import IconButton from '../../components/IconButton';
import QueryPage from '../../components/QueryPage';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import Screen from '../../components/Screen';
import {useCarers, usePatients, useRemovePatient} from '../../network/patients';
import {ADD_PATIENT} from '../../routes/hospitals';
import {useRouter} from '../../routes/useRouter';
import Carers from './Carers';
import {useVisitFormatter} from './useVisitFormatter';

const PatientsScreen = () => {
  const {t} = useTranslation();
  const formatter = useVisitFormatter();
  const router = useRouter();
  const carers = useCarers().data ?? [];
  const mutation = useRemovePatient();
  const [patientToRemove, setPatientToRemove] = useState<Patient>();
  return (
    <Screen
      title={t('hospitals.patients.title')}
      footer={
        <Button
          label={t('hospitals.patients.add')}
          onPress={() => router.open(ADD_PATIENT)}
        />
      }>
      <QueryPage query={usePatients()}>
        {patients => (
          <>
            <Rows>
              {patients.map(patient => (
                <Row
                  key={patient.id}
                  icon="account-outline"
                  title={formatter.formatPatient(patient)}
                  caption={patient.idNumberMasked}
                  trailing={
                    patient.relation !== 'self' && (
                      <IconButton
                        icon="trash-can-outline"
                        color="bad"
                        label={t('common.removeNamed', {name: patient.name})}
                        onPress={() => setPatientToRemove(patient)}
                      />
                    )
                  }
                />
              ))}
            </Rows>
            <AppText kind="caption">{t('hospitals.patients.help')}</AppText>
            {carers.length > 0 && <Carers carers={carers} />}
          </>
        )}
      </QueryPage>
      {patientToRemove && (
        <ConfirmDialog
          title={t('common.removeQuestion', {name: patientToRemove.name})}
          text={t('hospitals.patients.removeEffect')}
          confirmLabel={t('common.remove')}
          onConfirm={() => mutation.mutateAsync({id: patientToRemove.id})}
          onClose={() => setPatientToRemove(undefined)}
        />
      )}
    </Screen>
  );
};

export default PatientsScreen;
