import {skipToken, useQuery, useQueryClient} from '@tanstack/react-query';
import type {BillAccount} from '../../domain/bills/schemas';
import type {Page} from '../../domain/endpoint';
import {getItems, useApi, useIdempotentMutation} from './hooks';

const ACCOUNTS_KEY = ['billAccounts'];
export const BILL_DUE_KEY = ['billDue'];

export const useBillAccounts = () => {
  const api = useApi();
  return useQuery({
    queryKey: ACCOUNTS_KEY,
    queryFn: () => api.bills.listAccounts({}),
    select: getItems,
  });
};

export const useBillDue = (id: string | undefined) => {
  const api = useApi();
  return useQuery({
    queryKey: [...BILL_DUE_KEY, id],
    queryFn: id ? () => api.bills.getDue({id}) : skipToken,
  });
};

/** Applies a mutation's result to the cached list, which saves a round trip. */
const useUpdateCachedAccounts = () => {
  const queryClient = useQueryClient();
  return async (update: (accounts: BillAccount[]) => BillAccount[]) => {
    await queryClient.cancelQueries({queryKey: ACCOUNTS_KEY});
    queryClient.setQueryData<Page<BillAccount>>(
      ACCOUNTS_KEY,
      page => page && {items: update(page.items)},
    );
  };
};

const useUpsertCachedAccount = () => {
  const updateCachedAccounts = useUpdateCachedAccounts();
  return (saved: BillAccount) =>
    updateCachedAccounts(accounts =>
      accounts.some(({id}) => id === saved.id)
        ? accounts.map(account => (account.id === saved.id ? saved : account))
        : [...accounts, saved],
    );
};

export const useAddBillAccount = () =>
  useIdempotentMutation(useApi().bills.addAccount, {
    onSuccess: useUpsertCachedAccount(),
  });

export const useRenameBillAccount = () =>
  useIdempotentMutation(useApi().bills.renameAccount, {
    onSuccess: useUpsertCachedAccount(),
  });

export const useRemoveBillAccount = () => {
  const updateCachedAccounts = useUpdateCachedAccounts();
  return useIdempotentMutation(useApi().bills.removeAccount, {
    onSuccess: (_, removed) =>
      updateCachedAccounts(accounts =>
        accounts.filter(({id}) => id !== removed.id),
      ),
  });
};
