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
import {useVisitWords} from './useVisitWords';

/** Starts on the resident, and moves to a patient who is saved while choosing. */
export const usePatientChoice = () => {
  const patients = usePatients();
  const [chosenId, choose] = useState<string>();
  const [known, setKnown] = useState(patients.data);
  if (known !== patients.data) {
    setKnown(patients.data);
    const added =
      known &&
      patients.data?.find(({id}) => !known.some(each => each.id === id));
    if (added) {
      choose(added.id);
    }
  }
  const chosen =
    patients.data?.find(({id}) => id === chosenId) ?? patients.data?.[0];
  return {patients, patientId: chosen?.id, choose};
};

const PatientChoice = ({
  patients,
  patientId,
  choose,
}: ReturnType<typeof usePatientChoice>) => {
  const {t} = useTranslation();
  const words = useVisitWords();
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
              label={words.patient(patient)}
              caption={patient.idNumberMasked}
              checked={patient.id === patientId}
              onChange={() => choose(patient.id)}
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
