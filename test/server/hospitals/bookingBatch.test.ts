import {randomUUID} from 'node:crypto';
import {parseRegionalTime} from '../../../domain/time';
import {insertAppointments} from '../../../server/hospitals/bookingStatements';
import {setUpServer} from '../../support/backends';
import {createResidents} from '../../support/hospitals';

const server = setUpServer();

/** Books each `[resident, slot]` pair in one statement. Resolves to the indexes that got a place. */
const bookInOneBatch = async pairs => {
  const today = await server.getToday();
  const reservations = pairs.map(([{patientId}, slot]) => ({
    appointmentId: randomUUID(),
    slotId: slot.id,
    patientId,
    userId: patientId,
    today,
    lastOpenDate: slot.date,
    now: parseRegionalTime(today, '09:00'),
    holdExpiresAt: parseRegionalTime(today, '09:15'),
  }));
  const rows = await insertAppointments(server.db, {
    inputs: JSON.stringify(reservations),
  });
  return rows.map(({inputIndex}) => inputIndex).sort();
};

test('a slot’s last places go to the first reservations of a batch', async () => {
  const slot = await server.createSlot({remaining: 2});
  const residents = await createResidents(server, 3);

  expect(await bookInOneBatch(residents.map(each => [each, slot]))).toEqual([
    0, 1,
  ]);
  expect(await server.getRemainingCount(residents[0], slot)).toBe(0);
});

test('a reservation that conflicts within a batch takes no place and fails no other', async () => {
  const firstSlot = await server.createSlot({remaining: 5});
  const secondSlot = await server.createSlot({remaining: 5});
  const [resident, other] = await createResidents(server, 2);

  const bookedIndexes = await bookInOneBatch([
    [resident, firstSlot],
    [resident, secondSlot],
    [other, secondSlot],
  ]);

  expect(bookedIndexes).toEqual([0, 2]);
  expect(await server.getRemainingCount(resident, secondSlot)).toBe(4);
});
