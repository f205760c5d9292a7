import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {maskMobile, mobileField} from '../../../domain/account/mobile';
import {signInRequest} from '../../../domain/account/schemas';
import AppText from '../../components/AppText';
import BadgeCard from '../../components/BadgeCard';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import {ErrorBanner} from '../../components/errorStates';
import Page from '../../components/Page';
import Screen from '../../components/Screen';
import SendCodeButton from '../../components/SendCodeButton';
import TextField from '../../components/TextField';
import {useRequestCode, useSignIn} from '../../network/account';
import {getClientError} from '../../network/apiError';
import type {SIGN_IN} from '../../routes/account';
import {HOME} from '../../routes/home';
import type {ScreenProps} from '../../routes/route';
import {useRouter} from '../../routes/useRouter';
import {useAppSelector} from '../../shared/redux/hooks';
import {residentDataCleared} from '../../shared/redux/session';
import {useSchemaForm} from '../../shared/utils/useSchemaForm';
import SavedDataBanner from './SavedDataBanner';

const SignInScreen = ({route}: ScreenProps<typeof SIGN_IN>) => {
  const {t} = useTranslation();
  const router = useRouter();
  const dispatch = useDispatch();
  const lastUser = useAppSelector(state => state.resident.user);
  const form = useSchemaForm(signInRequest, {
    phone: lastUser?.phone ?? '',
    code: '',
  });
  const requestCode = useRequestCode();
  const signIn = useSignIn();
  const [isConfirmingRemoval, setConfirmingRemoval] = useState(false);
  const next = route.params?.next;

  const sendCode = async () => {
    const rawText = form.getValues('phone');
    const {data: phone} = mobileField.safeParse(rawText);
    if (phone) {
      signIn.reset();
      requestCode.mutate({phone}, {onSuccess: () => form.setFocus('code')});
    } else {
      // A field shows its validation error only after a submit.
      await submit();
    }
  };

  const submit = form.handleSubmit(request =>
    signIn.mutate(request, {
      onSuccess: ({isDifferentUser}) => {
        if (isDifferentUser) {
          // The screens lower in the stack still hold the previous user's input.
          router.finishAt(next ?? HOME);
        } else if (next) {
          router.replace(next);
        } else {
          router.back();
        }
      },
    }),
  );

  const codeError = getClientError(signIn.error)?.fields?.code;
  return (
    <Screen
      title={t('account.signIn.title')}
      footer={
        <>
          {!codeError && <ErrorBanner error={signIn.error} onRetry={submit} />}
          <Button
            label={t('account.signIn.title')}
            busy={signIn.isPending}
            onPress={submit}
          />
        </>
      }>
      <Page>
        <SavedDataBanner nextRoute={next} />
        <BadgeCard icon="cellphone-message">
          <AppText color="secondary" align="center">
            {t('account.signIn.intro')}
          </AppText>
          <TextField
            control={form.control}
            name="phone"
            label={t('account.signIn.phone')}
            inputMode="tel"
            autoComplete="tel"
            onChangeText={requestCode.reset}
            onSubmitEditing={sendCode}
          />
          <SendCodeButton sending={requestCode} onPress={sendCode} />
          <TextField
            control={form.control}
            name="code"
            label={t('account.signIn.code')}
            hint={
              requestCode.data &&
              t('account.signIn.sentTo', {
                phone: maskMobile(requestCode.variables.phone),
              })
            }
            error={codeError}
            inputMode="numeric"
            autoComplete="one-time-code"
            onChangeText={signIn.reset}
            onSubmitEditing={() => submit()}
          />
        </BadgeCard>
        {lastUser && (
          <Button
            kind="plain"
            label={t('account.signIn.removeSaved')}
            onPress={() => setConfirmingRemoval(true)}
          />
        )}
      </Page>
      {isConfirmingRemoval && (
        <ConfirmDialog
          title={t('account.signIn.removeSavedQuestion')}
          text={t('account.wipeEffect')}
          confirmLabel={t('common.remove')}
          onConfirm={() => {
            dispatch(residentDataCleared());
            router.finishAt(HOME);
          }}
          onClose={() => setConfirmingRemoval(false)}
        />
      )}
    </Screen>
  );
};

export default SignInScreen;
