import {MINUTE} from '../../domain/time';
import {matchApiError} from '../support/apiDriver';
import {describeBothApis} from '../support/backends';
import {waitUntil} from '../support/waitUntil';

describeBothApis(driver => {
  test('acceptance check 5: a hold unpaid for 15 minutes expires and restores the remaining count', async () => {
    const resident = await driver.createResident();
    const slot = await driver.createSlot({remaining: 1});
    const {id} = await driver.createHold(resident, slot);
    expect(await driver.getRemainingCount(resident, slot)).toBe(0);

    await driver.advanceClock(15 * MINUTE);

    await waitUntil(async () => {
      expect(await resident.api.hospitals.getAppointment({id})).toMatchObject({
        status: 'expired',
      });
      expect(await driver.getRemainingCount(resident, slot)).toBe(1);
    });
  });

  test('acceptance check 6: a second appointment in the same department on the same day is rejected', async () => {
    const resident = await driver.createResident();
    await driver.createHold(resident, await driver.createSlot({period: 'am'}));
    const afternoonSlot = await driver.createSlot({period: 'pm'});

    await expect(
      driver.createHold(resident, afternoonSlot),
    ).rejects.toMatchObject(matchApiError(422, 'department_limit'));
  });
});
