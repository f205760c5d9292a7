import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import Choices from '../../components/Choices';
import TextField from '../../components/TextField';
import {getClientError} from '../../network/apiError';
import {getAccountName} from './getAccountName';
import type {AccountForm} from './useAccountForm';

const AccountFields = ({form}: {form: AccountForm}) => {
  const {type, control, savedAccounts, selectedAccount, lookup} = form;
  const {t} = useTranslation();
  const isMobile = type === 'mobile';
  const lookupError = getClientError(lookup.error);
  return (
    <Card>
      <TextField
        control={control}
        name="accountNo"
        label={t(isMobile ? 'bills.mobileNumber' : 'bills.accountNumber')}
        hint={
          isMobile || selectedAccount ? undefined : t('bills.accountNumberHint')
        }
        error={
          lookupError?.code === 'unknown_account'
            ? lookupError.reason
            : undefined
        }
        // Cable smart-card numbers can contain letters.
        inputMode={type === 'cable' ? 'text' : 'numeric'}
        autoCapitalize="characters"
        onChangeText={lookup.reset}
      />
      {savedAccounts.length > 0 && (
        <Choices
          label={t('bills.savedAccounts')}
          options={[
            ...savedAccounts.map(account => ({
              value: account.accountNo,
              label: getAccountName(account),
            })),
            {value: '', label: t('bills.anotherNumber')},
          ]}
          value={selectedAccount?.accountNo ?? ''}
          onChange={accountNo => {
            if (accountNo || selectedAccount) {
              form.selectAccountNo(accountNo);
            }
          }}
        />
      )}
      {!selectedAccount && (
        <TextField
          control={control}
          name="label"
          label={t('bills.label')}
          hint={t('bills.labelHint')}
          enterKeyHint="search"
          onSubmitEditing={() => form.submit()}
        />
      )}
    </Card>
  );
};

export default AccountFields;
