import {useTranslation} from 'react-i18next';
import {billEndpoints} from '../../../domain/bills/endpoints';
import type {BillAccount} from '../../../domain/bills/schemas';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Dialog from '../../components/Dialog';
import {ErrorBanner} from '../../components/errorStates';
import TextField from '../../components/TextField';
import {useRenameBillAccount} from '../../network/bills';
import {useSchemaForm} from '../../shared/utils/useSchemaForm';
import {getAccountName} from './getAccountName';

interface Props {
  account: BillAccount;
  onClose(): void;
}

const RenameAccountDialog = ({account, onClose}: Props) => {
  const {t} = useTranslation();
  const {control, handleSubmit} = useSchemaForm(
    billEndpoints.renameAccount.input,
    {id: account.id, label: account.label},
  );
  const renameAccount = useRenameBillAccount();
  const saveLabel = handleSubmit(request =>
    renameAccount.mutate(request, {onSuccess: onClose}),
  );
  return (
    <Dialog
      title={t('bills.accounts.renameNamed', {name: getAccountName(account)})}
      onClose={onClose}>
      <TextField
        control={control}
        name="label"
        label={t('bills.label')}
        hint={t('bills.labelHint')}
        onSubmitEditing={() => saveLabel()}
      />
      <ErrorBanner error={renameAccount.error} onRetry={saveLabel} />
      <ButtonRow>
        <Button kind="secondary" label={t('common.close')} onPress={onClose} />
        <Button
          label={t('common.save')}
          busy={renameAccount.isPending}
          onPress={saveLabel}
        />
      </ButtonRow>
    </Dialog>
  );
};

export default RenameAccountDialog;
