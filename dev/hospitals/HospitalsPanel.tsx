import {useState} from 'react';
import {formatDate} from '../../domain/dateFormats';
import {requireFound} from '../../domain/errors';
import {DAYS_AHEAD, listDates} from '../../domain/hospitals/rules';
import type {Slot} from '../../domain/hospitals/schemas';
import {formatMoney} from '../../domain/money';
import {addDays, toRegionalDate, type LocalDate} from '../../domain/time';
import {controlEndpoints} from '../backOffice/controls';
import {
  useBackOfficeMutation,
  useBackOfficeQuery,
} from '../preview/backOfficeHooks';
import {hospitalBackOffice} from './backOffice';
import {SAMPLE_HOSPITALS} from './samples';

const DEPARTMENTS = SAMPLE_HOSPITALS.flatMap(hospital =>
  hospital.departments.map(({code, name}) => ({
    hospitalId: hospital.id,
    departmentCode: code,
    label: `${name.en}, ${hospital.name.en}`,
  })),
);

const describeSlot = ({doctor, period, feeFen}: Slot) =>
  `${doctor}, ${period}, ${formatMoney(feeFen)}`;

const Schedule = ({today}: {today: LocalDate}) => {
  const [departmentIndex, setDepartmentIndex] = useState(0);
  const [daysAhead, setDaysAhead] = useState(2);
  const {hospitalId, departmentCode} = requireFound(
    DEPARTMENTS[departmentIndex],
  );
  const slots = useBackOfficeQuery(hospitalBackOffice.listSlots, {
    hospitalId,
    departmentCode,
    date: addDays(today, daysAhead),
  })?.items;
  const setCapacity = useBackOfficeMutation(hospitalBackOffice.setCapacity);
  const stopSlot = useBackOfficeMutation(hospitalBackOffice.stopSlot);
  return (
    <section>
      <h2>Hospital schedules</h2>
      <div className="controls">
        <select
          aria-label="Department"

          onChange={({target}) => setDepartmentIndex(target.selectedIndex)}>
          {DEPARTMENTS.map(({label}) => (
            <option key={label}>{label}</option>
          ))}
        </select>
        <select
          aria-label="Clinic date"
          value={daysAhead}
          onChange={({target}) => setDaysAhead(target.selectedIndex)}>
          {listDates(today, addDays(today, DAYS_AHEAD)).map((date, index) => (
            <option key={date} value={index}>
              {formatDate(date, 'day', 'en')}
            </option>
          ))}
        </select>
      </div>
      <small>
        {slots?.length === 0
          ? 'No clinics on this date.'
          : 'An added place goes to the waitlist first.'}
      </small>
      <ul>
        {slots?.map(slot => (
          <li key={slot.id} className="controls">
            <span>
              {describeSlot(slot)}
              <small>Capacity {slot.remaining}</small>
            </span>
            <button
              onClick={() =>
                setCapacity({id: slot.id, capacity: slot.remaining + 1})
              }>
              +1 place
            </button>
            <button onClick={() => stopSlot({id: slot.id})}>Stop</button>
          </li>
        ))}
      </ul>
    </section>
  );
};

const Bookings = () => {
  const bookings = useBackOfficeQuery(hospitalBackOffice.bookings, {})?.items;
  const reportVisit = useBackOfficeMutation(hospitalBackOffice.reportVisit);
  const stopSlot = useBackOfficeMutation(hospitalBackOffice.stopSlot);
  return (
    <section>
      <h2>Hospital bookings</h2>
      {bookings?.length === 0 && <small>No hospital has a booking yet.</small>}
      <ul>
        {bookings?.map(({appointmentId, slot, checkInCode}) => (
          <li key={appointmentId}>
            {slot.department}, {formatDate(slot.date, 'day', 'en')}
            <small>
              {describeSlot(slot)} {checkInCode}
            </small>
            <div className="controls">
              {(['attended', 'missed'] as const).map(outcome => (
                <button
                  key={outcome}
                  onClick={() => reportVisit({appointmentId, outcome})}>
                  Report {outcome}
                </button>
              ))}
              <button onClick={() => stopSlot({id: slot.id})}>
                Stop clinic
              </button>
            </div>
          </li>
        ))}
      </ul>
    </section>
  );
};

const HospitalsPanel = () => {
  const clock = useBackOfficeQuery(controlEndpoints.clock, {});
  return (
    <>
      {clock && <Schedule today={toRegionalDate(new Date(clock.now))} />}
      <Bookings />
    </>
  );
};

export default HospitalsPanel;
