import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryFallback} from '../../components/queryStates';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import SectionTitle from '../../components/SectionTitle';
import ToggleRow from '../../components/ToggleRow';
import {usePatients} from '../../network/patients';
import {ADD_PATIENT} from '../../routes/hospitals';
import {useRouter} from '../../routes/useRouter';
import {useMaskedIdFormat} from '../../shared/utils/useMaskedIdFormat';
import {useVisitFormatter} from './useVisitFormatter';

/** Selects `initialPatientId` or else the resident. A patient added meanwhile becomes the selection. */
export const usePatientChoice = (initialPatientId?: string) => {
  const patients = usePatients();
  const [selectedId, selectPatient] = useState(initialPatientId);
  const [previousPatients, setPreviousPatients] = useState(patients.data);
  if (previousPatients !== patients.data) {
    setPreviousPatients(patients.data);
    const previousIds = previousPatients?.map(({id}) => id);
    const addedPatient =
      previousIds && patients.data?.find(({id}) => !previousIds.includes(id));
    if (addedPatient) {
      selectPatient(addedPatient.id);
    }
  }
  const selectedPatient =
    patients.data?.find(({id}) => id === selectedId) ?? patients.data?.[0];
  return {patients, patientId: selectedPatient?.id, selectPatient};
};

const PatientChoice = ({
  patients,
  patientId,
  selectPatient,
}: ReturnType<typeof usePatientChoice>) => {
  const {t} = useTranslation();
  const formatMaskedId = useMaskedIdFormat();
  const formatter = useVisitFormatter();
  const router = useRouter();
  return (
    <>
      <SectionTitle title={t('hospitals.confirm.who')} />
      {patients.data ? (
        <Rows>
          {patients.data.map(patient => (
            <ToggleRow
              key={patient.id}
              role="radio"
              label={formatter.formatPatient(patient)}
              caption={formatMaskedId(patient.idNumberMasked)}
              checked={patient.id === patientId}
              onChange={() => selectPatient(patient.id)}
            />
          ))}
          <Row
            icon="account-plus-outline"
            title={t('hospitals.patients.add')}
            onPress={() => router.open(ADD_PATIENT)}
          />
        </Rows>
      ) : (
        <QueryFallback query={patients} />
      )}
    </>
  );
};

export default PatientChoice;
