import {SAMPLE_STOPS} from '../../dev/buses/sampleCity';
import {generateIdNumber} from '../../dev/samples/people';
import {DAY, MINUTE} from '../../domain/time';
import {createApplicant} from '../support/applications';
import {openBusesAt} from '../support/previewLocation';
import {test} from './fixtures';

const openSearch = async ({t, getControl, getField}) => {
  await getControl(t('home.search.placeholder'), 'link')
    .or(getControl(t('common.search')))
    .click();
  return getField(t('home.search.placeholder'));
};

test('Home with a supplement, a visit and a favourite stop', async ({
  app,
  page,
  stack,
  captureScreen,
}) => {
  const {t, language} = app;
  const resident = await createApplicant(stack, {
    fullName: {en: 'Chen Jing', zh: '陈静'}[language],
  });
  await resident.createApplication('supplement_requested');
  const mother = await resident.api.patients.addPatient({
    name: {en: 'Chen Guifang', zh: '陈桂芳'}[language],
    idNumber: generateIdNumber('1948-09-02', '126'),
    relation: 'parent',
  });
  const {items: slots} = await resident.api.hospitals.listEarliestSlots({
    q: 'Cardiology',
  });
  await stack.createPaidBooking(resident, slots.at(-1), mother.id);
  // At 09:05 the next bus in the sample timetable has a live position.
  await stack.advanceClock(5 * MINUTE);
  const stopName = SAMPLE_STOPS['civic-centre'].name[language];
  await openBusesAt({app, page}, 'In town');
  await app.tapControl(t('buses.favourites.add', {name: stopName}));
  await app.tapControl(t('common.back'));
  await captureScreen('home-guest');

  await app.tapRow(t('account.nextStep.guest'));
  await app.signIn(resident.phone);
  await app.expectText(t('matters.upNext.supplement'));
  await app.expectText(mother.name);
  await app.expectText(stopName);
  await app.getControl(t('common.appName'), 'heading').scrollIntoViewIfNeeded();
  await captureScreen('home');
  await app.tapControl(t('account.profile.title'));
  await captureScreen('account-profile');
  await app.tapRow(t('account.profile.patients'));
  await app.expectText(mother.idNumberMasked);
  await captureScreen('hospitals-patients');

  await page.route('**/api/**', route => route.abort());
  await app.openApp();
  await app.expectText(mother.name);
  await captureScreen('home-server-down');
  await app.tapRow(t('account.nextStep.guest'));
  await captureScreen('account-sign-in-outage');
});

test('Home and notifications', async ({app, page, stack, captureScreen}) => {
  const {t} = app;
  const resident = await stack.createResident();
  const {id} = await stack.createPaidBooking(
    resident,
    await stack.createSlot({daysAhead: 6}),
  );
  await resident.api.hospitals.cancelAppointment({id});
  await stack.advanceClock(DAY);
  await stack.createPaidBooking(resident, await stack.createSlot());
  await stack.createHold(resident, await stack.createSlot({daysAhead: 4}));

  await app.openSignedIn(resident);
  await app.expectText(t('home.upNext'));
  await captureScreen('home-resident');
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 5000);
  await captureScreen('home-resident-scrolled');

  await app.tapControl(new RegExp(`^${t('notifications.title')}`));
  await app.expectText(t('notifications.yesterday'));
  await captureScreen('notifications-inbox');
  await app.tapControl(t('common.back'));

  await page.context().setOffline(true);
  await app.expectText(t('home.offlineWithSavedData'));
  await captureScreen('home-offline');
});

test('the empty inbox and the settings', async ({
  app,
  stack,
  captureScreen,
}) => {
  const {t} = app;
  await app.openSignedIn(await stack.createResident());
  await app.tapControl(t('notifications.title'));
  await app.expectText(t('notifications.empty'));
  await captureScreen('notifications-empty');
  await app.tapControl(t('common.backHome'));

  await app.tapControl(t('account.profile.title'));
  await app.getText(t('account.profile.display')).scrollIntoViewIfNeeded();
  await captureScreen('notifications-settings');
  await app.tapRow(t('account.profile.display'));
  await captureScreen('home-display-settings');
});

test('search', async ({app, page, captureScreen}) => {
  const {t} = app;
  await app.openApp();
  const searchField = await openSearch(app);
  await captureScreen('home-search-suggestions');

  await searchField.fill('gjj');
  await app.expectText(t('home.search.kinds.feature'));
  await captureScreen('home-search-results');

  await searchField.fill('qqqq');
  await app.expectText(t('home.search.empty'));
  await captureScreen('home-search-empty');

  await page.route('**/search?*', route => route.abort());
  await searchField.fill('水费');
  await app.expectText(t('common.unavailable'));
  await captureScreen('home-search-error');

  await page.context().setOffline(true);
  await app.expectText(t('home.search.offline'));
  await captureScreen('home-search-offline');
});
