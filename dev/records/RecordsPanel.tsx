import {formatPlate} from '../../domain/records/vehicles';
import {
  useBackOfficeMutation,
  useBackOfficeQuery,
} from '../preview/backOfficeHooks';
import {SAMPLE_PEOPLE} from '../samples/people';
import {
  HOLDER_IDS,
  HOLDER_MODES,
  LARGE_HISTORY,
  recordsBackOffice,
  type HolderMode,
} from './backOffice';

const formatIdentifier = (identifier: string) => identifier.replace('_', ' ');

const RecordsPanel = () => {
  const state = useBackOfficeQuery(recordsBackOffice.getHolderState, {});
  const registerVehicle = useBackOfficeMutation(
    recordsBackOffice.registerVehicle,
  );
  const setHolderMode = useBackOfficeMutation(recordsBackOffice.setHolderMode);
  const setHistorySize = useBackOfficeMutation(
    recordsBackOffice.setHistorySize,
  );
  const {fullName, idNumber} = SAMPLE_PEOPLE.daughter;

  return (
    <section>
      <h2>Vehicles and records</h2>
      <ul>
        {state?.vehicles.map(({plate, vinLast6, violationCount}) => (
          <li key={plate}>
            <b>{formatPlate(plate)}</b> VIN ending <b>{vinLast6}</b>
            <small>{violationCount} violations</small>
          </li>
        ))}
      </ul>
      <form
        className="controls"
        action={form =>
          registerVehicle({
            plate: String(form.get('plate')),
            vinLast6: String(form.get('vinLast6')),
          })
        }>
        <input name="plate" aria-label="Plate" placeholder="Plate" size={9} />
        <input
          name="vinLast6"
          aria-label="VIN ending"
          placeholder="VIN ending"
          size={9}
        />
        <button>Register</button>
      </form>
      {HOLDER_IDS.map(holderId => (
        <label key={holderId} className="controls">
          <span>{formatIdentifier(holderId)} replies</span>
          <select
            value={state?.modes[holderId] ?? 'ok'}
            onChange={({target}) =>
              setHolderMode({holderId, mode: target.value as HolderMode})
            }>
            {HOLDER_MODES.map(mode => (
              <option key={mode} value={mode}>
                {formatIdentifier(mode)}
              </option>
            ))}
          </select>
        </label>
      ))}
      <div className="controls">
        <button onClick={() => setHistorySize({idNumber, ...LARGE_HISTORY})}>
          Give {fullName} {LARGE_HISTORY.contributionYears} years of records
        </button>
      </div>
    </section>
  );
};

export default RecordsPanel;
