import {SAMPLE_HOSPITALS} from '../../dev/hospitals/samples';
import {generateIdNumber} from '../../dev/samples/people';
import {MINUTE} from '../../domain/time';
import {joinWaitlist, setCapacity, stopSlot} from '../support/hospitals';
import {
  generateUniqueFee,
  matchDayButton,
  tapSlot,
} from '../support/hospitalScreens';
import {test} from './fixtures';

const [hospital] = SAMPLE_HOSPITALS;
const [generalPractice, cardiology] = hospital.departments;

const createResident = (stack, language) =>
  stack.createResident({fullName: {en: 'Chen Jing', zh: '陈静'}[language]});

test('booking a visit', async ({app, page, stack, captureScreen}) => {
  const {t, language} = app;
  await app.openSignedIn(await createResident(stack, language));
  await app.tapRow(t('home.tiles.hospitals'));
  await app.expectText(hospital.name[language]);
  await captureScreen('hospitals-list');
  await app.tapRow(t('hospitals.mine.title'));
  await app.expectText(t('hospitals.mine.emptyHelp'));
  await captureScreen('hospitals-mine-empty');
  await app.tapControl(t('common.back'));
  await app.tapRow(hospital.name[language]);
  await captureScreen('hospitals-departments');
  await app.tapRow(cardiology.name[language]);
  await captureScreen('hospitals-doctors');
  await app.tapControl(t('hospitals.doctors.any'));
  await page
    .getByRole('radio', {name: /left|余/})
    .nth(3)
    .click();
  await captureScreen('hospitals-slots');
  await app.tapControl(new RegExp(`^${t('hospitals.slots.book')} .*¥15.00`));
  await app.tapRow(t('hospitals.patients.add'));
  await app
    .getField(t('account.fullName'))
    .fill({en: 'Chen Guifang', zh: '陈桂芳'}[language]);
  await app
    .getField(t('account.idNumber'))
    .fill(generateIdNumber('1948-09-02', '126'));
  await captureScreen('hospitals-add-patient');
  await app.tapControl(t('common.save'));
  await app.expectText(t('hospitals.confirm.who'));
  await captureScreen('hospitals-confirm');
  await app.tapControl(/¥/);
  await app.webView.getByRole('link').waitFor();
  await captureScreen('hospitals-pay');
  await app.payAtBank();
  await app.expectText(t('hospitals.visit.showCode'));
  await captureScreen('hospitals-appointment');
  await app.getControl(t('hospitals.share.action')).scrollIntoViewIfNeeded();
  await captureScreen('hospitals-visit-day');

  await app.tapControl(t('hospitals.reschedule.title'));
  await app.expectText(t('hospitals.reschedule.current'));
  await captureScreen('hospitals-reschedule');
  await app.tapControl(new RegExp(`^${t('hospitals.reschedule.choose')} `));
  await captureScreen('hospitals-reschedule-dialog');
  await app.tapControl(t('hospitals.reschedule.confirm'));
  await app.tapControl(t('hospitals.cancel.action'));
  await captureScreen('hospitals-cancel');
  await app.tapControl(t('hospitals.cancel.confirm'));
  await app.expectText(t('hospitals.visit.bookAgain'));
  await captureScreen('hospitals-cancelled');
});

test('the earliest slot', async ({app, page, stack, captureScreen}) => {
  const {t, language} = app;
  const searchField = app.getField(t('hospitals.earliest.search'));
  await app.openSignedIn(await createResident(stack, language));
  await app.tapRow(t('home.tiles.hospitals'));
  await app.tapRow(t('hospitals.waitlist.title'));
  await app.expectText(t('hospitals.waitlist.empty'));
  await captureScreen('hospitals-waitlist-empty');
  await app.tapControl(t('hospitals.earliest.action'));
  await app.expectText(cardiology.name[language]);
  await captureScreen('hospitals-earliest-specialties');
  await app.tapRow(cardiology.name[language]);
  await app.expectText(hospital.name[language]);
  await captureScreen('hospitals-earliest');
  await app.tapControl(t('hospitals.earliest.anyDistrict'));
  await captureScreen('hospitals-earliest-filter');
  await app.tapControl(hospital.district[language], 'radio');
  await searchField.fill('zzzz');
  await app.expectText(t('hospitals.earliest.empty'));
  await captureScreen('hospitals-earliest-empty');
  await page.route('**/slots/earliest*', route => route.abort());
  await searchField.fill('yanke');
  await app.expectText(t('common.unavailable'));
  await captureScreen('hospitals-earliest-error');
});

test('the waitlist', async ({app, stack, captureScreen}) => {
  const {t, language} = app;
  const resident = await createResident(stack, language);
  const offeredSlot = await stack.createSlot({remaining: 0, daysAhead: 2});
  const fullSlot = await stack.createSlot({
    remaining: 0,
    feeFen: generateUniqueFee(),
  });
  await joinWaitlist(resident, offeredSlot);
  await setCapacity(stack, offeredSlot, 1);
  await app.openSignedIn(resident);
  await app.tapRow(t('home.tiles.hospitals'));
  await app.tapRow(hospital.name[language]);
  await app.tapRow(generalPractice.name[language]);
  await app.tapRow(generalPractice.doctors[0].name[language]);
  await app.tapControl(matchDayButton(fullSlot, language), 'radio');
  await captureScreen('hospitals-slots-full');
  await tapSlot(app, t('hospitals.waitlist.join'), fullSlot);
  await captureScreen('hospitals-waitlist-join');
  await app.tapControl(t('hospitals.waitlist.join'));
  await app.expectText(t('hospitals.waitlist.keptUntil'));
  await captureScreen('hospitals-waitlist-offer');
  await app
    .getText(t('hospitals.waitlist.help.offer.caption'))
    .scrollIntoViewIfNeeded();
  await captureScreen('hospitals-waitlist-position');
});

test('a cancelled clinic and an unpaid hold', async ({
  app,
  context,
  stack,
  captureScreen,
}) => {
  const {t, language} = app;
  const resident = await createResident(stack, language);
  const stoppedSlot = await stack.createSlot();
  await stack.createPaidBooking(resident, stoppedSlot);
  await stack.createPaidBooking(
    resident,
    await stack.createSlot({daysAhead: 4}),
  );
  await stack.createHold(resident, await stack.createSlot({daysAhead: 5}));
  await stopSlot(stack, stoppedSlot);
  await app.openSignedIn(resident);
  await captureScreen('hospitals-up-next');
  await app.tapControl(new RegExp(`^${t('home.tiles.hospitals')}`));
  await app.tapRow(t('hospitals.mine.title'));
  await app.tapRow(t('hospitals.status.cancelledByHospital'));
  await captureScreen('hospitals-clinic-cancelled');
  await app.tapControl(t('common.back'));
  await context.setOffline(true);
  await app.expectText(t('common.offlineSaved'));
  await captureScreen('hospitals-mine-offline');
  await context.setOffline(false);
  await app.tapRow(t('hospitals.status.pending_payment'));
  await captureScreen('hospitals-hold');
  await app.tapControl(/¥/);
  await app.webView.getByRole('link').waitFor();
  await stack.advanceClock(15 * MINUTE);
  await app.expectText(t('hospitals.holdExpired.title'));
  await captureScreen('hospitals-hold-expired');
});
