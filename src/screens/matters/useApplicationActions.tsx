import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ApplicationDetail} from '../../../domain/matters/applicationSchemas';
import {isUnsuccessful} from '../../../domain/matters/timeline';
import {formatMoney} from '../../../domain/money';
import Button, {type ButtonProps} from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import ConfirmDialog from '../../components/ConfirmDialog';
import {ErrorBanner} from '../../components/errorStates';
import {
  useCopyApplication,
  useWithdrawApplication,
} from '../../network/applications';
import {
  APPLICATION_FORM,
  PAY_MATTER_FEE,
  SUPPLEMENT,
} from '../../routes/matters';
import {useRouter} from '../../routes/useRouter';

/** `dialog` is separate from `footer`, so that a rejected withdrawal keeps its message after the button disappears. */
export const useApplicationActions = (
  application?: ApplicationDetail | null,
) => {
  const {t} = useTranslation();
  const router = useRouter();
  const withdrawal = useWithdrawApplication();
  const copy = useCopyApplication();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!application) {
    return {};
  }

  const {id, matterId, status, feeStatus, canWithdraw} = application;
  const amount = formatMoney(application.feeFen);
  const applyAgain = () =>
    copy.mutate(
      {id},
      {
        onSuccess: draft =>
          router.open(APPLICATION_FORM, {matterId, draftId: draft.id}),
      },
    );

  const getPrimaryAction = (): ButtonProps | undefined => {
    if (status === 'supplement_requested') {
      return {
        label: t('matters.application.supplement'),
        onPress: () => router.open(SUPPLEMENT, {id}),
      };
    }
    if (feeStatus === 'unpaid') {
      return {
        label: t('payments.pay', {amount}),
        onPress: () => router.open(PAY_MATTER_FEE, {id}),
      };
    }
    if (isUnsuccessful(status)) {
      return {
        label: t('matters.application.applyAgain'),
        busy: copy.isPending,
        onPress: applyAgain,
      };
    }
  };
  const primaryAction = getPrimaryAction();

  return {
    footer: (primaryAction || canWithdraw) && (
      <>
        <ErrorBanner error={copy.error} onRetry={applyAgain} />
        <ButtonRow>
          {canWithdraw && (
            <Button
              kind="danger"
              label={t('matters.application.withdraw')}
              onPress={() => setIsConfirming(true)}
            />
          )}
          {primaryAction && <Button {...primaryAction} />}
        </ButtonRow>
      </>
    ),
    dialog: isConfirming && (
      <ConfirmDialog
        title={t('matters.application.withdrawQuestion')}
        text={
          feeStatus === 'paid'
            ? t('matters.application.withdrawRefundEffect', {amount})
            : t('matters.application.withdrawEffect')
        }
        confirmLabel={t('matters.application.withdraw')}
        onConfirm={() => withdrawal.mutateAsync({id})}
        onClose={() => setIsConfirming(false)}
      />
    ),
  };
};
