import {setUpServer} from '../../support/backends';

const stack = setUpServer();

test('the data export contains the user’s notifications', async () => {
  const resident = await stack.createResident();
  const {id} = await stack.createPaidBooking(
    resident,
    await stack.createSlot(),
  );

  expect(await resident.api.privacy.exportData({})).toMatchObject({
    notifications: [{title: 'Appointment booked', subject: {id}}],
  });
});
