import {MINUTE} from '../../domain/time';
import {matchApiError} from '../support/apiDriver';
import {describeBothApis} from '../support/backends';
import {waitUntil} from '../support/waitUntil';

describeBothApis(driver => {
  const createBooking = async (resident, daysAhead = 3) =>
    driver.createPaidBooking(resident, await driver.createSlot({daysAhead}));

  const listNotifications = (user, pageRequest = {}) =>
    user.api.notifications.listNotifications(pageRequest);

  const createResidentWithNotification = async () => {
    const resident = await driver.createResident();
    const appointment = await createBooking(resident);
    const {items} = await listNotifications(resident);
    return {resident, appointment, notification: items[0]};
  };

  test('a guest gets 401', async () => {
    await expect(
      driver.guestApi.notifications.listNotifications({}),
    ).rejects.toMatchObject(matchApiError(401, 'sign_in_required'));
  });

  test('an unverified user has an inbox', async () => {
    const visitor = await driver.createVisitor();

    expect(await listNotifications(visitor)).toEqual({
      items: [],
      unreadCount: 0,
    });
  });

  test('a status change creates an unread notification that references its subject', async () => {
    const {appointment, notification} = await createResidentWithNotification();

    expect(notification).toMatchObject({
      title: 'Appointment booked',
      subject: {type: 'appointment', id: appointment.id},
      read: false,
      delivered: false,
    });
  });

  test('an expired hold creates a notification', async () => {
    const resident = await driver.createResident();
    await driver.createHold(resident, await driver.createSlot());

    await driver.advanceClock(16 * MINUTE);

    await waitUntil(async () => {
      expect((await listNotifications(resident)).items).toMatchObject([
        {kind: 'hold_expired'},
      ]);
    });
  });

  test('the text follows the request language', async () => {
    const {resident} = await createResidentWithNotification();

    const {items} = await driver
      .createClient(resident.token, 'zh')
      .notifications.listNotifications({});

    expect(items[0].title).toBe('预约成功');
  });

  test('pages run from newest to oldest', async () => {
    const {resident, appointment} = await createResidentWithNotification();
    const newerAppointment = await createBooking(resident, 4);

    const firstPage = await listNotifications(resident, {limit: 1});
    const secondPage = await listNotifications(resident, {
      limit: 1,
      cursor: firstPage.nextCursor,
    });

    expect(firstPage.items).toMatchObject([
      {subject: {id: newerAppointment.id}},
    ]);
    expect(secondPage.items).toMatchObject([{subject: {id: appointment.id}}]);
    expect(secondPage.nextCursor).toBeUndefined();
  });

  test('markRead is idempotent', async () => {
    const {resident, notification} = await createResidentWithNotification();

    await resident.api.notifications.markRead({id: notification.id});
    await resident.api.notifications.markRead({id: notification.id});

    expect(await listNotifications(resident)).toMatchObject({
      items: [{read: true}],
      unreadCount: 0,
    });
  });

  test('markAllRead leaves notifications newer than newestId unread', async () => {
    const {resident} = await createResidentWithNotification();
    await createBooking(resident, 4);
    const {items} = await listNotifications(resident);
    await createBooking(resident, 5);

    await resident.api.notifications.markAllRead({newestId: items[0].id});

    expect(await listNotifications(resident)).toMatchObject({
      items: [{read: false}, {read: true}, {read: true}],
      unreadCount: 1,
    });
  });

  test('a delivered notification stays unread', async () => {
    const {resident, notification} = await createResidentWithNotification();

    await resident.api.notifications.markDelivered({ids: [notification.id]});

    expect((await listNotifications(resident)).items).toMatchObject([
      {delivered: true, read: false},
    ]);
  });

  test('another user’s notifications are not listed', async () => {
    await createResidentWithNotification();
    const otherResident = await driver.createResident();

    expect(await listNotifications(otherResident)).toEqual({
      items: [],
      unreadCount: 0,
    });
  });

  test('another user cannot change a notification', async () => {
    const {resident, notification} = await createResidentWithNotification();
    const otherApi = (await driver.createResident()).api.notifications;

    await expect(
      otherApi.markRead({id: notification.id}),
    ).rejects.toMatchObject({status: 404});
    await expect(
      otherApi.markAllRead({newestId: notification.id}),
    ).rejects.toMatchObject({status: 404});
    await otherApi.markDelivered({ids: [notification.id]});

    expect((await listNotifications(resident)).items).toEqual([notification]);
  });
});
