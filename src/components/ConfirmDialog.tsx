import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from './AppText';
import Button from './Button';
import ButtonRow from './ButtonRow';
import Dialog from './Dialog';
import {ErrorBanner} from './errorStates';

interface Props {
  title: string;
  /** Says what will happen, to the money too. */
  text: string;
  confirmLabel: string;
  keepLabel?: string;
  /** The dialog waits for it, and stays open with the reason if it fails. */
  onConfirm(): Promise<unknown> | void;
  onClose(): void;
}

/** Asks before anything is cancelled, withdrawn or deleted. */
const ConfirmDialog = ({
  title,
  text,
  confirmLabel,
  keepLabel,
  onConfirm,
  onClose,
}: Props) => {
  const {t} = useTranslation();
  const [attempt, setAttempt] = useState<{busy?: boolean; error?: unknown}>({});

  const confirm = async () => {
    setAttempt({busy: true});
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setAttempt({error});
    }
  };

  return (
    <Dialog title={title} onClose={onClose}>
      <AppText>{text}</AppText>
      <ErrorBanner error={attempt.error} onRetry={confirm} />
      <ButtonRow>
        <Button
          kind="secondary"
          label={keepLabel ?? t('common.keep')}
          onPress={onClose}
        />
        <Button
          kind="danger"
          label={confirmLabel}
          busy={attempt.busy}
          onPress={confirm}
        />
      </ButtonRow>
    </Dialog>
  );
};

export default ConfirmDialog;
