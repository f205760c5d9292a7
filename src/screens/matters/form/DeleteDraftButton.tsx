import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ConfirmDialog from '../../../components/ConfirmDialog';
import IconButton from '../../../components/IconButton';
import {useDeleteDraft} from '../../../network/applications';

const DeleteDraftButton = ({
  id,
  onDeleted,
}: {
  id: string;
  onDeleted(): void;
}) => {
  const {t} = useTranslation();
  const deleteDraft = useDeleteDraft(id);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t('matters.form.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('matters.form.deleteQuestion')}
          text={t('matters.form.deleteEffect')}
          confirmLabel={t('matters.form.delete')}
          onConfirm={() => deleteDraft.mutateAsync().then(onDeleted)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default DeleteDraftButton;
