import {useTranslation} from 'react-i18next';
import {
  emailAddressField,
  emailConfirmation,
} from '../../../domain/mail/schemas';
import AppText from '../../components/AppText';
import BadgeCard from '../../components/BadgeCard';
import Button from '../../components/Button';
import {ErrorBanner} from '../../components/errorStates';
import Page from '../../components/Page';
import Screen from '../../components/Screen';
import SendCodeButton from '../../components/SendCodeButton';
import TextField from '../../components/TextField';
import {useDiscardConfirmation} from '../../components/useDiscardConfirmation';
import {getClientError} from '../../network/apiError';
import {useConfirmEmail, useRequestEmailCode} from '../../network/mail';
import {useRouter} from '../../routes/useRouter';
import {useSchemaForm} from '../../shared/utils/useSchemaForm';

const ConfirmEmailScreen = () => {
  const {t} = useTranslation();
  const router = useRouter();
  const form = useSchemaForm(emailConfirmation, {address: '', code: ''});
  const requestCode = useRequestEmailCode();
  const confirmEmail = useConfirmEmail();
  const {discardDialog, leaveWithoutConfirmation} = useDiscardConfirmation(
    form.formState.isDirty,
  );

  const submitForm = form.handleSubmit(confirmation =>
    confirmEmail.mutate(confirmation, {
      onSuccess: () => leaveWithoutConfirmation(router.back),
    }),
  );

  const sendCode = async () => {
    const {data: address} = emailAddressField.safeParse(
      form.getValues('address'),
    );
    if (address) {
      confirmEmail.reset();
      requestCode.mutate({address}, {onSuccess: () => form.setFocus('code')});
    } else {
      // A field shows its validation error only after a submit.
      await submitForm();
    }
  };

  const codeError = getClientError(confirmEmail.error)?.fields?.code;
  return (
    <Screen
      title={t('mail.confirmTitle')}
      footer={
        <>
          {!codeError && (
            <ErrorBanner error={confirmEmail.error} onRetry={submitForm} />
          )}
          <Button
            label={t('mail.confirm')}
            busy={confirmEmail.isPending}
            onPress={submitForm}
          />
        </>
      }>
      <Page>
        <BadgeCard icon="email-outline">
          <AppText color="secondary" align="center">
            {t('mail.intro')}
          </AppText>
          <TextField
            control={form.control}
            name="address"
            label={t('mail.address')}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            onChangeText={requestCode.reset}
            onSubmitEditing={sendCode}
          />
          <SendCodeButton sending={requestCode} onPress={sendCode} />
          <TextField
            control={form.control}
            name="code"
            label={t('account.signIn.code')}
            hint={requestCode.data && t('mail.codeSent')}
            error={codeError}
            inputMode="numeric"
            autoComplete="one-time-code"
            onChangeText={confirmEmail.reset}
            onSubmitEditing={() => submitForm()}
          />
        </BadgeCard>
      </Page>
      {discardDialog}
    </Screen>
  );
};

export default ConfirmEmailScreen;
