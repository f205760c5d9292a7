import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Consent} from '../../../domain/privacy/schemas';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import Row from '../../components/Row';
import {useDateFormat} from '../../language/useLanguage';
import {useWithdrawConsent} from '../../network/privacy';
import {HEALTH_CONSENT} from '../../routes/privacy';
import {useRouter} from '../../routes/useRouter';

const ICONS = {
  face_check: 'face-recognition',
  health_data: 'heart-pulse',
  child_data: 'human-child',
} as const;

interface Props {
  kind: keyof typeof ICONS;
  /** The latest record of this kind, if there is one. */
  consent: Consent | undefined;
}

const ConsentRow = ({kind, consent}: Props) => {
  const {t} = useTranslation();
  const formatDate = useDateFormat();
  const router = useRouter();
  const {mutateAsync: withdrawConsent} = useWithdrawConsent();
  const [isConfirming, setConfirming] = useState(false);
  const title = t(`privacy.consents.${kind}.title`);

  const getCaption = () => {
    if (!consent) {
      return t('privacy.notGiven');
    }
    const {givenAt, withdrawnAt} = consent;
    return t(withdrawnAt ? 'privacy.withdrawnOn' : 'privacy.givenOn', {
      date: formatDate(withdrawnAt ?? givenAt, 'fullDate'),
    });
  };

  const renderButton = () => {
    if (consent && !consent.withdrawnAt) {
      return (
        <Button
          kind="secondary"
          label={t('privacy.withdraw')}
          accessibilityLabel={t('privacy.withdrawNamed', {title})}
          onPress={() => setConfirming(true)}
        />
      );
    }
    // The other two consents are given on the forms that collect their data.
    return (
      kind === 'health_data' && (
        <Button
          kind="secondary"
          label={t('privacy.give')}
          accessibilityLabel={t('privacy.giveNamed', {title})}
          onPress={() => router.open(HEALTH_CONSENT)}
        />
      )
    );
  };

  return (
    <>
      <Row
        icon={ICONS[kind]}
        title={title}
        caption={getCaption()}
        trailing={renderButton()}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('privacy.withdrawQuestion')}
          text={t(`privacy.consents.${kind}.withdrawEffect`)}
          confirmLabel={t('privacy.withdraw')}
          onConfirm={() => withdrawConsent(kind)}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
};

export default ConsentRow;
