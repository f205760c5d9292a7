import {useState} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {parseIdNumber} from '../../../domain/account/idNumber';
import {requiresGuardianConsent} from '../../../domain/hospitals/patients';
import {createNewPatientSchema} from '../../../domain/hospitals/schemas';
import {toRegionalDate} from '../../../domain/time';
import AppText from '../../components/AppText';
import BadgeCard from '../../components/BadgeCard';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Choices from '../../components/Choices';
import {ErrorBanner} from '../../components/errorStates';
import Field from '../../components/Field';
import Page from '../../components/Page';
import Screen from '../../components/Screen';
import TextField from '../../components/TextField';
import ToggleRow from '../../components/ToggleRow';
import {useDiscardConfirmation} from '../../components/useDiscardConfirmation';
import {useAddPatient} from '../../network/patients';
import {useRouter} from '../../routes/useRouter';
import {useNow} from '../../shared/utils/useNow';
import {useSchemaForm} from '../../shared/utils/useSchemaForm';

const AddPatientScreen = () => {
  const {t} = useTranslation();
  const router = useRouter();
  const today = toRegionalDate(useNow());
  const schema = createNewPatientSchema(today);
  const {control, handleSubmit, formState} = useSchemaForm(schema, {
    name: '',
    idNumber: '',
    relation: 'parent',
  });
  const relation = useController({control, name: 'relation'}).field;
  const idNumber = parseIdNumber(useWatch({control, name: 'idNumber'}), today);
  const [consent, setConsent] = useState<'unchecked' | 'missing' | 'given'>(
    'unchecked',
  );
  const mutation = useAddPatient();
  const {discardDialog, leaveWithoutConfirmation} = useDiscardConfirmation(
    formState.isDirty,
  );

  const isChild =
    'value' in idNumber && requiresGuardianConsent(idNumber.value, today);
  const savePatient = handleSubmit(patient =>
    isChild && consent !== 'given'
      ? setConsent('missing')
      : mutation.mutate(patient, {
          onSuccess: () => leaveWithoutConfirmation(router.back),
        }),
  );

  return (
    <Screen
      title={t('hospitals.patients.add')}
      footer={
        <>
          {isChild && consent === 'missing' && (
            <Banner tone="bad" text={t('hospitals.patients.guardianNeeded')} />
          )}
          <ErrorBanner error={mutation.error} onRetry={savePatient} />
          <Button
            label={t('common.save')}
            busy={mutation.isPending}
            onPress={savePatient}
          />
        </>
      }>
      <Page>
        <BadgeCard icon="account-plus-outline">
          <TextField
            control={control}
            name="name"
            label={t('account.fullName')}
          />
          <TextField
            control={control}
            name="idNumber"
            label={t('account.idNumber')}
            autoCapitalize="characters"
            completeAt={18}
          />
          <Field label={t('hospitals.patients.relation')}>
            <Choices
              label={t('hospitals.patients.relation')}
              options={schema.shape.relation.options.map(value => ({
                value,
                label: t(`hospitals.relation.${value}`),
              }))}
              value={relation.value}
              onChange={relation.onChange}
            />
          </Field>
          {isChild && (
            <ToggleRow
              role="checkbox"
              label={t('hospitals.patients.guardian')}
              caption={t('hospitals.patients.guardianDetail')}
              checked={consent === 'given'}
              onChange={given => setConsent(given ? 'given' : 'unchecked')}
            />
          )}
        </BadgeCard>
        <AppText kind="caption">{t('hospitals.patients.checked')}</AppText>
      </Page>
      {discardDialog}
    </Screen>
  );
};

export default AddPatientScreen;
