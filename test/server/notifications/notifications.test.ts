import {createNotifier} from '../../../server/notifications/notifier';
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

test('one notify call accepts 12,000 recipients', async () => {
  const {api, user} = await stack.createVisitor();
  const notifier = createNotifier({
    db: stack.db,
    clock: {now: () => new Date()},
    jobs: {define: jest.fn()},
  });
  const text = {en: 'Clinic cancelled', zh: '已停诊'};
  const recipient = {userId: user.id, subject: {type: 'account', id: user.id}};

  await notifier.notify(
    stack.db,
    {kind: 'sample', title: text, body: text},
    ...Array(12_000).fill(recipient),
  );

  expect(await api.notifications.listNotifications({})).toMatchObject({
    unreadCount: 12_000,
  });
});
