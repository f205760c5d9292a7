import {useDispatch} from 'react-redux';
import {formatMoney} from '../../../domain/money';
import {useAppSelector} from '../../shared/redux/hooks';
import {preferencesChanged} from '../../shared/redux/preferences';

const MASKED_AMOUNT = '¥••••';

/** Every amount on a record screen goes through `formatAmount`, so that one switch hides them all. */
export const useAmounts = () => {
  const dispatch = useDispatch();
  const areAmountsHidden = useAppSelector(
    state => state.preferences.amountsHidden,
  );
  const formatAmount = (amountFen: number) =>
    areAmountsHidden ? MASKED_AMOUNT : formatMoney(amountFen);

  return {
    areAmountsHidden,
    formatAmount,
    formatDeposit: (amountFen: number) =>
      `${amountFen > 0 ? '+' : ''}${formatAmount(amountFen)}`,
    toggleAmounts: () =>
      dispatch(preferencesChanged({amountsHidden: !areAmountsHidden})),
  };
};
