import {formatDate} from '../../domain/dateFormats';
import {controlEndpoints, MODES, SYSTEMS} from '../backOffice/controls';
import {SAMPLE_PEOPLE} from '../samples/people';
import {useBackOfficeMutation, useBackOfficeQuery} from './backOfficeHooks';
import {isAeroplaneModeOn, setAeroplaneMode} from './devices/connection';

export const LoginsPanel = () => (
  <section>
    <h2>Sample logins</h2>
    <ul>
      {Object.values(SAMPLE_PEOPLE).map(person => (
        <li key={person.phone}>
          <b>{person.phone}</b> {person.about}
          <small>
            {person.fullName} {person.idNumber}
          </small>
        </li>
      ))}
    </ul>
    <small>
      Any other mobile number works too. Its code arrives in the inbox.
    </small>
  </section>
);

export const InboxPanel = () => {
  const messages =
    useBackOfficeQuery(controlEndpoints.messages, {})?.items ?? [];
  return (
    <section>
      <h2>SMS and mail inbox</h2>
      {messages.length === 0 && <small>Nothing has been sent yet.</small>}
      <ul>
        {messages.map(({to, text}, index) => (
          <li key={messages.length - index}>
            <small>{to}</small>
            {text}
          </li>
        ))}
      </ul>
    </section>
  );
};

export const ConnectionPanel = () => (
  <section>
    <h2>Phone connection</h2>
    <label className="controls">
      <input
        type="checkbox"
        defaultChecked={isAeroplaneModeOn()}
        onChange={({target}) => setAeroplaneMode(target.checked)}
      />
      Aeroplane mode
    </label>
    <small>Reloading the page restarts the app.</small>
  </section>
);

const STEPS = {'+1 min': 60, '+15 min': 900, '+1 hour': 3600, '+1 day': 86_400};

export const ClockPanel = () => {
  const clock = useBackOfficeQuery(controlEndpoints.clock, {});
  const setClock = useBackOfficeMutation(controlEndpoints.setClock);
  return (
    <section>
      <h2>Clock</h2>
      {clock && `${formatDate(clock.now, 'fullMoment', 'en')} (UTC+8)`}
      <div className="controls">
        {Object.entries(STEPS).map(([label, advanceSeconds]) => (
          <button key={label} onClick={() => setClock({advanceSeconds})}>
            {label}
          </button>
        ))}
        <button onClick={() => setClock({now: new Date().toISOString()})}>
          Now
        </button>
      </div>
    </section>
  );
};

export const FaultsPanel = () => {
  const faults = useBackOfficeQuery(controlEndpoints.faults, {});
  const setFault = useBackOfficeMutation(controlEndpoints.setFault);
  return (
    <section>
      <h2>Faults</h2>
      <small>
        A slow system answers after 5 seconds, one that is down fails, and one
        that refuses says no.
      </small>
      {SYSTEMS.map(system => (
        <div key={system} role="group" aria-label={system} className="controls">
          <span>{system}</span>
          {MODES.map(mode => (
            <button
              key={mode}
              aria-pressed={(faults?.[system]?.mode ?? 'ok') === mode}
              onClick={() => setFault({system, mode})}>
              {mode}
            </button>
          ))}
        </div>
      ))}
    </section>
  );
};
