import {SAMPLE_HOSPITALS} from '../../dev/hospitals/samples';
import {generateIdNumber} from '../../dev/samples/people';
import {test} from './fixtures';

test('booking a visit', async ({app, page, stack, captureScreen}) => {
  const {t, language} = app;
  const [hospital] = SAMPLE_HOSPITALS;
  await app.openSignedIn(
    await stack.createResident({
      fullName: {en: 'Chen Jing', zh: '陈静'}[language],
    }),
  );
  await app.tapRow(t('home.tiles.hospitals'));
  await app.expectText(hospital.name[language]);
  await captureScreen('hospitals-list');
  await app.tapRow(t('hospitals.mine.title'));
  await app.expectText(t('hospitals.mine.emptyHelp'));
  await captureScreen('hospitals-mine-empty');
  await app.tapControl(t('common.back'));
  await app.tapRow(hospital.name[language]);
  await captureScreen('hospitals-departments');
  await app.tapRow(hospital.departments[1].name[language]);
  await captureScreen('hospitals-doctors');
  await app.tapControl(t('hospitals.doctors.any'));
  await page
    .getByRole('radio', {name: /left|余/})
    .nth(3)
    .click();
  await captureScreen('hospitals-slots');
  await app.tapControl(new RegExp(`^${t('hospitals.slots.book')}`));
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
  await app.tapControl(t('common.back'));
  await captureScreen('home-verified');
  await app.tapRow(hospital.departments[1].name[language]);
  await app.tapControl(t('hospitals.cancel.action'));
  await captureScreen('hospitals-cancel');
  await app.tapControl(t('hospitals.cancel.confirm'));
  await app.expectText(t('hospitals.visit.bookAgain'));
  await captureScreen('hospitals-cancelled');
});
