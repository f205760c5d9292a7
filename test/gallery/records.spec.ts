import {recordsBackOffice} from '../../dev/records/backOffice';
import {SAMPLE_VEHICLES} from '../../dev/records/sampleViolations';
import {generatePhone} from '../../dev/samples/people';
import {test} from './fixtures';

test('reading records', async ({app, context, stack, captureScreen}) => {
  const {t} = app;
  const goBack = () => app.tapControl(t('common.back'));
  const resident = await stack.createResident();
  await resident.api.records.addVehicle(SAMPLE_VEHICLES[0]);
  await app.openSignedIn(resident);
  await app.tapRow(t('home.tiles.records'));

  await app.tapRow(t('records.social.title'));
  await app.expectText(t('records.social.duration'));
  await captureScreen('records-social');
  await goBack();

  await app.tapRow(t('records.medical.title'));
  await app.getControl(t('common.all'), 'radio').waitFor();
  await captureScreen('records-medical');
  await app.tapRow(t('records.medical.category.outpatient'));
  await app.expectText(t('records.spend.insurerPaid'));
  await captureScreen('records-spend');
  await app.tapControl(t('records.spend.dispute'));
  await captureScreen('records-dispute');
  await app.tapControl(t('common.close'));
  await goBack();
  await goBack();
  await captureScreen('records-hub');

  await app.tapRow(t('records.fund.title'));
  await app.expectText(t('records.fund.byEmployer'));
  await context.setOffline(true);
  await captureScreen('records-fund-offline');
  await app.tapControl(
    new RegExp(t('records.fund.allDeposits', {total: '.+'})),
  );
  await captureScreen('records-fund-account');
});

test('adding a vehicle', async ({app, stack, captureScreen}) => {
  const {t} = app;
  const resident = await stack.createResident();
  await app.openSignedIn(resident);
  await app.tapRow(t('home.tiles.records'));
  await app.tapRow(t('records.violations.title'));
  await app.expectText(t('records.vehicles.emptyHelp'));
  await captureScreen('records-violations-empty');

  await app.tapControl(t('records.vehicles.add'));
  await app.tapRow('浙');
  await captureScreen('records-province');
  await app.tapControl(/浙/, 'radio');
  await app.getField(t('records.vehicles.plate')).fill('Q8K326');
  await app.getField(t('records.vehicles.vin')).fill('O47291');
  await captureScreen('records-add-vehicle');

  await resident.api.records.addVehicle(SAMPLE_VEHICLES[1]);
  await app.getField(t('records.vehicles.vin')).fill('047291');
  await app.tapControl(t('common.save'));
  await app.expectText(t('records.violations.finesDue'));
  await captureScreen('records-violations');
  await app.tapControl(t('records.vehicles.manage'));
  await app.expectText('047291');
  await captureScreen('records-vehicles');
});

test('records that cannot be read', async ({
  app,
  context,
  stack,
  captureScreen,
}) => {
  const {t} = app;
  const setHolderMode = (holderId, mode) =>
    stack.callBackOffice(recordsBackOffice.setHolderMode, {holderId, mode});
  await setHolderMode('social_insurance', 'down');
  await setHolderMode('provident_fund', 'not_found');
  await app.openSignedIn(await stack.createResident());
  await app.tapRow(t('home.tiles.records'));
  await app.expectText(t('common.unavailable'));
  await captureScreen('records-hub-error');

  await app.tapRow(t('records.fund.title'));
  await app.expectText(t('records.noAccountHelp'));
  await captureScreen('records-no-account');
  await app.tapControl(t('common.back'));

  await app.tapRow(t('records.social.title'));
  await app.expectText(t('records.social.unavailable'));
  await captureScreen('records-error');
  await context.setOffline(true);
  await captureScreen('records-offline-empty');
  await setHolderMode('social_insurance', 'ok');
  await setHolderMode('provident_fund', 'ok');
});

test('the hub before verification', async ({app, captureScreen}) => {
  await app.openSignedIn({phone: generatePhone()});
  await app.tapRow(app.t('home.tiles.records'));
  await captureScreen('records-hub-visitor');
});
