import {recordsBackOffice} from '../../dev/records/backOffice';
import {generatePhone} from '../../dev/samples/people';
import {formatDate} from '../../domain/dateFormats';
import {formatMoney} from '../../domain/money';
import {expect, test} from '../support/browser';
import {restartOffline} from '../support/restartOffline';

test('acceptance check 1: an unverified visitor who taps Medical insurance gets Verify identity', async ({
  app,
}) => {
  await app.openSignedIn({phone: generatePhone()});
  await app.tapRow('My Records');

  await app.tapRow('Medical insurance');

  await expect(app.getControl('Verify identity', 'heading')).toBeVisible();
});

test('acceptance check 11: the fund shows offline with a banner and its "as of" time, after a cold start too', async ({
  app,
  page,
  stack,
}) => {
  const resident = await stack.createResident();
  const {balanceFen, asOf} = await resident.api.records.getProvidentFund({});
  const [regionalDay] = formatDate(asOf, 'moment', 'en').split(',');
  const openFund = async () => {
    await app.tapRow('My Records');
    await app.tapRow('Provident fund');
    await app.expectText('By employer');
  };
  const expectCachedFund = async () => {
    await app.expectText('You’re offline. Showing saved records.');
    await app.expectText(formatMoney(balanceFen));
    await app.expectText(`As of ${regionalDay}, 09:0`);
  };
  await app.openSignedIn(resident);
  await openFund();

  await page.context().setOffline(true);
  await expectCachedFund();

  await restartOffline(page);
  await openFund();
  await expectCachedFund();
});

test('acceptance check 12: a vehicle added by plate and VIN shows its fines and points', async ({
  app,
  stack,
}) => {
  await stack.callBackOffice(recordsBackOffice.registerVehicle, {
    plate: '沪C5B678',
    vinLast6: '12A456',
  });
  await app.openSignedIn(await stack.createResident());
  await app.tapRow('My Records');
  await app.tapRow('Violations');
  await app.tapControl('Add a vehicle');

  await app.tapControl(/^Province/);
  await app.tapControl(/Shanghai/, 'radio');
  await app.getField('Plate number').fill('c·5b678');
  await app.getField('Last 6 characters of the VIN').fill('12a456');
  await app.tapControl('Save');

  await app.expectText('沪C·5B678');
  await app.expectText('Fine ¥200.00 · 6 points');
  await app.expectText('¥300.00 to pay · 9 points');
});
