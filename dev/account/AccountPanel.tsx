import {
  useBackOfficeMutation,
  useBackOfficeQuery,
} from '../preview/backOfficeHooks';
import {accountBackOffice} from './backOffice';

const AccountPanel = () => {
  const checks =
    useBackOfficeQuery(accountBackOffice.listFaceChecks, {})?.items ?? [];
  const finishCheck = useBackOfficeMutation(
    accountBackOffice.finishFaceCheckById,
  );
  return (
    <section>
      <h2>Identity checks</h2>
      {checks.length === 0 && (
        <small>A check appears here after “Start face check” in the app.</small>
      )}
      <ul>
        {checks.map(({checkId, state, phoneMasked, idNumberMasked}) => (
          <li key={checkId}>
            <b>{phoneMasked}</b> {idNumberMasked}, {state}
            <div className="controls">
              {state === 'open' && (
                <>
                  <button onClick={() => finishCheck({checkId, passed: true})}>
                    Pass
                  </button>
                  <button onClick={() => finishCheck({checkId, passed: false})}>
                    Fail
                  </button>
                </>
              )}
              <button
                onClick={() =>
                  finishCheck({checkId, passed: true, atCounter: true})
                }>
                Pass at the counter
              </button>
            </div>
          </li>
        ))}
      </ul>
    </section>
  );
};

export default AccountPanel;
