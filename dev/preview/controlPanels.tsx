import {formatDate} from '../../domain/dateFormats';
import {controlEndpoints, MODES, SYSTEMS} from '../backOffice/controls';
import {SAMPLE_PEOPLE} from '../samples/people';
import {useBackOfficeMutation, useBackOfficeQuery} from './backOfficeHooks';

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
