import {SAMPLE_HOSPITALS} from '../../dev/hospitals/samples';
import {generateIdNumber} from '../../dev/samples/people';
import {tour} from './tour';

tour('booking a visit', async ({app, page, stack, snap}) => {
  const {t, language} = app;
  const [hospital] = SAMPLE_HOSPITALS;
  await app.openAs(
    await stack.resident({fullName: {en: 'Chen Jing', zh: '陈静'}[language]}),
  );
  await app.choose(t('home.tiles.hospitals'));
  await app.sees(hospital.name[language]);
  await snap('hospitals-list');
  await app.choose(t('hospitals.mine.title'));
  await app.sees(t('hospitals.mine.emptyHelp'));
  await snap('hospitals-mine-empty');
  await app.tap(t('common.back'));
  await app.choose(hospital.name[language]);
  await snap('hospitals-departments');
  await app.choose(hospital.departments[1].name[language]);
  await snap('hospitals-doctors');
  await app.tap(t('hospitals.doctors.any'));
  await page
    .getByRole('radio', {name: /left|余/})
    .nth(3)
    .click();
  await snap('hospitals-slots');
  await app.tap(new RegExp(`^${t('hospitals.slots.book')}`));
  await app.choose(t('hospitals.patients.add'));
  await app
    .field(t('account.fullName'))
    .fill({en: 'Chen Guifang', zh: '陈桂芳'}[language]);
  await app
    .field(t('account.idNumber'))
    .fill(generateIdNumber('1948-09-02', '126'));
  await snap('hospitals-add-patient');
  await app.tap(t('common.save'));
  await app.sees(t('hospitals.confirm.who'));
  await snap('hospitals-confirm');
  await app.tap(/¥/);
  await app.webView.getByRole('link').waitFor();
  await snap('hospitals-pay');
  await app.payAtBank();
  await app.sees(t('hospitals.visit.showCode'));
  await snap('hospitals-appointment');
  await app.tap(t('common.back'));
  await snap('home-verified');
  await app.choose(hospital.departments[1].name[language]);
  await app.tap(t('hospitals.cancel.action'));
  await snap('hospitals-cancel');
  await app.tap(t('hospitals.cancel.confirm'));
  await app.sees(t('hospitals.visit.bookAgain'));
  await snap('hospitals-cancelled');
});
