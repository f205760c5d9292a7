import {
  FAILURE_MODES,
  HOLDER_IDS,
  recordsBackOffice,
} from '../../dev/records/backOffice';
import {SAMPLE_VEHICLES} from '../../dev/records/sampleViolations';
import {insuranceKind} from '../../domain/records/schemas';
import {toRegionalDate} from '../../domain/time';
import {matchApiError} from '../support/apiDriver';
import {describeBothApis} from '../support/backends';

const [SAMPLE_VEHICLE] = SAMPLE_VEHICLES;

const expectDescending = values => {
  expect(values.length).toBeGreaterThan(1);
  expect(values).toEqual([...values].sort().reverse());
};

describeBothApis(driver => {
  let records;

  const setHolderMode = (holderId, mode) =>
    driver.callBackOffice(recordsBackOffice.setHolderMode, {holderId, mode});

  beforeEach(async () => {
    await Promise.all(HOLDER_IDS.map(id => setHolderMode(id, 'ok')));
    records = (await driver.createResident()).api.records;
  });

  test('a visitor cannot read records', async () => {
    const {api} = await driver.createVisitor();

    await expect(api.records.getMedicalInsurance({})).rejects.toMatchObject(
      matchApiError(403, 'verification_required'),
    );
  });

  test('social insurance lists all five kinds, newest month first', async () => {
    const {items} = await records.getSocialInsurance({});

    expect(new Set(items.map(({kind}) => kind))).toEqual(
      new Set(insuranceKind.options),
    );
    expectDescending(items.map(({month}) => month));
  });

  test('medical spending is sorted newest first', async () => {
    const {items} = await records.getMedicalInsurance({});

    expectDescending(items.map(({date}) => new Date(date).toISOString()));
  });

  test('a spending entry’s line items add up to its amount', async () => {
    const [spend] = (await records.getMedicalInsurance({})).items;

    const {items} = await records.getSpendDetail({id: spend.id});

    expect(items.reduce((sum, {amountFen}) => sum + amountFen, 0)).toBe(
      spend.amountFen,
    );
  });

  test('the fund lists employers and their deposits newest first', async () => {
    const {accounts} = await records.getProvidentFund({});

    expect(accounts.length).toBeGreaterThan(1);
    expectDescending(
      accounts.flatMap(({deposits}) => deposits.map(({month}) => month)),
    );
  });

  test('asOf follows the server’s clock', async () => {
    const {asOf} = await records.getProvidentFund({});

    expect(toRegionalDate(new Date(asOf))).toBe(await driver.getToday());
  });

  test('a missing account has a null balance, not zero', async () => {
    await setHolderMode('provident_fund', 'not_found');

    expect(await records.getProvidentFund({})).toMatchObject({
      balanceFen: null,
      accounts: [],
    });
  });

  describe.each([
    ['social_insurance', 'getSocialInsurance'],
    ['medical_insurance', 'getMedicalInsurance'],
    ['provident_fund', 'getProvidentFund'],
    ['traffic', 'getViolationReport'],
  ])('%s', (holderId, method) => {
    test('every unusable reply is an outage', async () => {
      await records.addVehicle(SAMPLE_VEHICLE);

      for (const mode of FAILURE_MODES) {
        await setHolderMode(holderId, mode);
        await expect(records[method]({})).rejects.toMatchObject(
          matchApiError(503, 'unavailable'),
        );
      }
    });
  });

  test('acceptance check 12: an added vehicle lists its fines and points', async () => {
    await driver.callBackOffice(recordsBackOffice.registerVehicle, {
      plate: '沪C0A123',
      vinLast6: '00A12B',
    });
    const {id} = await records.addVehicle({
      plate: '沪c·0a123',
      vinLast6: '00a12b',
    });

    const {items} = await records.listViolations({id});

    expect(items[0]).toMatchObject({
      plate: '沪C0A123',
      fineFen: 20_000,
      points: 6,
      handled: false,
    });
  });

  test('a vehicle with the wrong VIN is not saved', async () => {
    await expect(
      records.addVehicle({...SAMPLE_VEHICLE, vinLast6: '999999'}),
    ).rejects.toMatchObject(matchApiError(422, 'vehicle_mismatch'));

    expect((await records.listVehicles({})).items).toEqual([]);
  });

  test('adding a vehicle twice saves it once', async () => {
    const vehicle = await records.addVehicle(SAMPLE_VEHICLE);

    await records.addVehicle(SAMPLE_VEHICLE);

    expect((await records.listVehicles({})).items).toEqual([vehicle]);
  });

  test('a removed vehicle leaves the violation report', async () => {
    const {id} = await records.addVehicle(SAMPLE_VEHICLE);

    await records.removeVehicle({id});

    expect((await records.getViolationReport({})).items).toEqual([]);
  });

  test('a vehicle that no longer matches is not reported as violation-free', async () => {
    const {id} = await records.addVehicle(SAMPLE_VEHICLE);
    await setHolderMode('traffic', 'not_found');

    expect((await records.getViolationReport({})).items).toMatchObject([
      {vehicleId: id, violations: null},
    ]);
    await expect(records.listViolations({id})).rejects.toMatchObject(
      matchApiError(422, 'vehicle_mismatch'),
    );
  });

  test.each(['listViolations', 'removeVehicle'])(
    '%s returns 404 for another resident’s vehicle',
    async method => {
      const {id} = await records.addVehicle(SAMPLE_VEHICLE);
      const {api} = await driver.createResident();

      await expect(api.records[method]({id})).rejects.toMatchObject(
        matchApiError(404, 'not_found'),
      );
    },
  );
});
