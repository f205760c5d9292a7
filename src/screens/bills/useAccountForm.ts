import {useWatch} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {
  formatAccountNumber,
  parseAccountNumber,
} from '../../../domain/bills/accountNumber';
import {
  createAccountFormSchema,
  type BillAccount,
  type BillType,
} from '../../../domain/bills/schemas';
import {useAddBillAccount} from '../../network/bills';
import {useSchemaForm} from '../../shared/utils/useSchemaForm';

/** The account number form. `selectedAccount` is the saved account that matches the typed number. */
export const useAccountForm = (
  type: BillType,
  savedAccounts: BillAccount[],
  initialAccountNo: string,
) => {
  const getFormValues = (accountNo: string) => ({
    accountNo: formatAccountNumber(type, accountNo),
    label: '',
  });
  const {control, formState, handleSubmit, reset} = useSchemaForm(
    createAccountFormSchema(type),
    getFormValues(initialAccountNo),
  );
  const lookup = useAddBillAccount();

  const parsed = parseAccountNumber(
    type,
    useWatch({control, name: 'accountNo'}),
  );
  const selectedAccount = savedAccounts.find(
    ({accountNo}) => 'value' in parsed && accountNo === parsed.value,
  );

  const selectAccountNo = (accountNo: string) => {
    lookup.reset();
    reset(getFormValues(accountNo));
  };

  const submit = handleSubmit(values => {
    Keyboard.dismiss();
    lookup.mutate(
      {type, ...values},
      {onSuccess: ({accountNo}) => reset(getFormValues(accountNo))},
    );
  });

  return {
    type,
    control,
    savedAccounts,
    selectedAccount,
    hasUnsavedInput: formState.isDirty && !selectedAccount,
    lookup,
    selectAccountNo,
    submit,
  };
};

export type AccountForm = ReturnType<typeof useAccountForm>;
