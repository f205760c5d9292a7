import {fireEventAsync, screen} from '@testing-library/react-native';
import {Linking, RefreshControl} from 'react-native';
import {SAMPLE_VEHICLES} from '../../../dev/records/sampleViolations';
import {tapControl, typeText} from '../../support/renderApp';
import {
  expectNoText,
  expectText,
  overrideRecords,
  renderAsResident,
  tapControls,
} from './recordsDriver';

const AS_OF = '2027-01-06T13:04:00Z';

const openHub = async (replies = {}) => {
  const methods = Object.fromEntries(
    Object.entries(replies).map(([method, reply]) => [
      method,
      async () => ({...reply, asOf: AS_OF}),
    ]),
  );
  const app = await renderAsResident(overrideRecords(() => methods));
  await tapControls(/My Records/);
  return app;
};

test('the hub’s switch also hides the amounts on record screens', async () => {
  await openHub();

  await tapControl('Hide amounts', 'switch');
  await tapControls(/Provident fund/);

  await expectText('By employer');
  expectNoText(/¥\d/);
  expect(screen.queryAllByLabelText(/¥\d/).length).toBe(0);
});

test('one holder’s outage leaves the other cards working', async () => {
  const app = await renderAsResident();
  await app.setHolderMode('social_insurance', 'down');

  await tapControls(/My Records/);

  await expectText(app.fundBalance);
  expect(screen.getAllByText('Service temporarily unavailable').length).toBe(1);
});

test('a failed pull to refresh keeps the record and offers a retry', async () => {
  const app = await openHub();
  await tapControls(/Provident fund/);
  await app.setHolderMode('provident_fund', 'empty');

  await fireEventAsync(
    screen.UNSAFE_getAllByType(RefreshControl).at(-1),
    'refresh',
  );

  await expectText('Retry');
  await expectText(app.fundBalance);
});

test('a missing account is not displayed as a zero balance', async () => {
  await openHub({getProvidentFund: {balanceFen: null, accounts: []}});

  await tapControls(/Provident fund/);

  await expectText('No account found');
  expectNoText('¥0.00');
});

test('the deposit chart has a text form', async () => {
  const deposits = [
    {month: '2026-03', amountFen: 250_000},
    {month: '2025-02', amountFen: 240_000},
  ];
  const accounts = [{id: '1', employer: 'Mill', balanceFen: 1, deposits}];
  await openHub({getProvidentFund: {balanceFen: 1, accounts}});

  await tapControls(/Provident fund/, 'Previous year');

  expect(
    screen.getByLabelText(
      /^Monthly deposits, 2025: Jan no deposit; Feb ¥2,400.00; Mar no deposit/,
    ),
  ).toBeOnTheScreen();
});

test('a contribution gap is shown only for the kind that has it', async () => {
  const items = [
    ['pension', '2026-12'],
    ['pension', '2026-09'],
    ['injury', '2026-12'],
  ].map(([kind, month]) => ({id: kind + month, kind, month, amountFen: 100}));
  await openHub({getSocialInsurance: {items}});
  await tapControls(/Social insurance/);
  await expectText('Oct 2026 – Nov 2026 · 2 months');

  await tapControl('Work injury', 'radio');

  await expectText('No gaps');
  expectNoText('Not paid');
});

test('filtering spending by type updates the rows and the monthly total', async () => {
  const items = [
    {id: '1', place: 'Chemist', category: 'pharmacy', amountFen: 1990},
    {id: '2', place: 'Clinic', category: 'outpatient', amountFen: 5000},
  ].map(spend => ({...spend, date: '2026-12-05T02:00:00Z', refunded: false}));
  await openHub({getMedicalInsurance: {balanceFen: 1, items}});
  await tapControls(/Medical insurance/);
  await expectText(/Total ¥69.90/);

  await tapControl('Pharmacy', 'radio');

  await expectText(/Total ¥19.90/);
  expectNoText('Clinic');
});

test('Dispute dials the insurer’s hotline while offline', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const app = await openHub();
  await app.phone.setOnline(false);

  await tapControls(/Medical insurance/, /¥/, 'Dispute', 'Call 12393');

  expect(openUrl).toHaveBeenCalledWith('tel:12393');
});

describe('vehicles', () => {
  const fillVehicleForm = async (plate, vinLast6) => {
    await tapControls(/Violations/, 'Add a vehicle');
    await typeText('Plate number', plate);
    await typeText('Last 6 characters of the VIN', vinLast6);
  };

  test('a pasted plate selects its province', async () => {
    await openHub();

    await fillVehicleForm('沪A·12345', '');

    expect(screen.getByLabelText('Province: 沪 · Shanghai')).toBeOnTheScreen();
  });

  test('after an outage, Retry saves the input that was typed', async () => {
    const app = await openHub();
    await fillVehicleForm('q8k326', '047291');
    await app.setFault('records', 'down');
    await tapControls('Save');
    await app.setFault('records', 'ok');

    await tapControls('Retry');

    await expectText('2 to handle');
  });

  test('a removed vehicle disappears while the traffic authority is down', async () => {
    const app = await renderAsResident();
    for (const vehicle of SAMPLE_VEHICLES) {
      await app.resident.api.records.addVehicle(vehicle);
    }
    await tapControls(/My Records/, /Violations/, 'Manage vehicles');
    await app.setFault('records', 'down');

    await tapControls('Remove 浙Q·8K326', 'Remove', 'See violations');

    await expectText('浙Q·D20518');
    expectNoText(/8K326/);
  });

  test('an unchecked vehicle is not reported as clear', async () => {
    const items = [{vehicleId: '1', plate: '浙Q8K326', violations: null}];
    await openHub({getViolationReport: {items}});

    await tapControls(/Violations/);

    await expectText('Couldn’t check this vehicle');
    expectNoText('Nothing to handle');
  });
});
