import {formatAccountNumber} from '../../domain/bills/accountNumber';
import {formatMoney} from '../../domain/money';
import {
  useBackOfficeMutation,
  useBackOfficeQuery,
} from '../preview/backOfficeHooks';
import {billBackOffice} from './backOffice';

const INCREMENT_FEN = 2550;
const MAX_ROWS = 50;

const BillsPanel = () => {
  const accounts =
    useBackOfficeQuery(billBackOffice.listBills, {})?.items ?? [];
  const setBill = useBackOfficeMutation(billBackOffice.setBill);
  return (
    <section>
      <h2>Utility accounts</h2>
      <ul>
        {accounts.slice(0, MAX_ROWS).map(({type, accountNo, dueFen}) => (
          <li key={`${type}:${accountNo}`} className="controls">
            <span>
              <b>{formatAccountNumber(type, accountNo)}</b>
              <small>
                {type}, {formatMoney(Math.abs(dueFen))}{' '}
                {dueFen < 0 ? 'in credit' : 'due'}
              </small>
            </span>
            <button
              onClick={() =>
                setBill({type, accountNo, dueFen: dueFen + INCREMENT_FEN})
              }>
              +{formatMoney(INCREMENT_FEN)}
            </button>
            <button onClick={() => setBill({type, accountNo, dueFen: 0})}>
              Set to zero
            </button>
          </li>
        ))}
      </ul>
      <small>
        Any mobile number can be topped up. With utilities set to refuse, a
        payment is rejected after the charge and refunded.
      </small>
    </section>
  );
};

export default BillsPanel;
