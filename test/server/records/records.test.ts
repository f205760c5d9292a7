import {
  LARGE_HISTORY,
  recordsBackOffice,
} from '../../../dev/records/backOffice';
import {SAMPLE_VEHICLES} from '../../../dev/records/sampleViolations';
import {MAX_VEHICLES} from '../../../domain/records/vehicles';
import {DAY} from '../../../domain/time';
import {matchApiError} from '../../support/apiDriver';
import {setUpServer} from '../../support/backends';

const [SAMPLE_VEHICLE] = SAMPLE_VEHICLES;
const MAX_MISMATCHES = 10;

const stack = setUpServer();
let resident;
let records;

const getLoggedReads = async () => {
  const rows = await stack
    .db('access_log')
    .where({user_id: resident.patientId, kind: 'record_read'})
    .orderBy('sequence');
  return rows.map(({description}) => description.en);
};

const failToAddVehicles = async expectedStatus => {
  for (let attempt = 0; attempt < MAX_MISMATCHES; attempt++) {
    await expect(
      records.addVehicle({...SAMPLE_VEHICLE, vinLast6: `99999${attempt}`}),
    ).rejects.toMatchObject({status: expectedStatus});
  }
};

beforeEach(async () => {
  resident = await stack.createResident();
  records = resident.api.records;
});

test('every record read is written to the access log', async () => {
  const {id} = await records.addVehicle(SAMPLE_VEHICLE);

  await records.getSocialInsurance({});
  const [spend] = (await records.getMedicalInsurance({})).items;
  await records.getSpendDetail({id: spend.id});
  await records.getProvidentFund({});
  await records.listViolations({id});
  await records.getViolationReport({});

  expect(await getLoggedReads()).toEqual([
    'Social insurance contributions',
    'Medical insurance balance and spending',
    'Itemised medical spending',
    'Provident fund balance and deposits',
    'Traffic violations of 浙Q·8K326',
    'Traffic violations of 浙Q·8K326',
  ]);
});

test('an outage is not answered from an earlier read', async () => {
  await records.getProvidentFund({});
  await stack.setFault('records', 'down');

  await expect(records.getProvidentFund({})).rejects.toMatchObject(
    matchApiError(503, 'unavailable'),
  );
});

test('a holder that caps its page size yields the same record', async () => {
  await stack.callBackOffice(recordsBackOffice.setHistorySize, {
    idNumber: resident.idNumber,
    contributionYears: 15,
    spendCount: 0,
  });
  const expectedItems = (await records.getSocialInsurance({})).items;
  await stack.callBackOffice(recordsBackOffice.setHolderMode, {
    holderId: 'social_insurance',
    mode: 'small_pages',
  });

  const {items} = await records.getSocialInsurance({});

  expect(items.length).toBeGreaterThan(500);
  expect(items).toEqual(expectedItems);
});

test('5,000 spending entries are returned in full', async () => {
  await stack.callBackOffice(recordsBackOffice.setHistorySize, {
    idNumber: resident.idNumber,
    ...LARGE_HISTORY,
  });

  expect((await records.getMedicalInsurance({})).items.length).toBe(5000);
});

test('ten mismatches block adding vehicles for a day', async () => {
  await failToAddVehicles(422);

  await expect(records.addVehicle(SAMPLE_VEHICLE)).rejects.toMatchObject(
    matchApiError(429, 'too_many_tries'),
  );
  await stack.advanceClock(DAY);
  expect(await records.addVehicle(SAMPLE_VEHICLE)).toHaveProperty('id');
});

test('outages do not count as mismatches', async () => {
  await stack.setFault('records', 'down');
  await failToAddVehicles(503);
  await stack.setFault('records', 'ok');

  expect(await records.addVehicle(SAMPLE_VEHICLE)).toHaveProperty('id');
});

test('concurrent additions cannot exceed the vehicle limit', async () => {
  const vehicles = await Promise.all(
    Array.from({length: MAX_VEHICLES + 3}, (_, index) =>
      stack.callBackOffice(recordsBackOffice.registerVehicle, {
        plate: `浙Q${10_000 + index}`,
        vinLast6: '123456',
      }),
    ),
  );
  for (const vehicle of vehicles.slice(0, MAX_VEHICLES - 1)) {
    await records.addVehicle(vehicle);
  }

  const results = await Promise.allSettled(
    vehicles
      .slice(MAX_VEHICLES - 1)
      .map(vehicle => records.addVehicle(vehicle)),
  );

  expect(results.flatMap(({reason}) => reason?.reply.code ?? [])).toEqual(
    Array(3).fill('vehicle_limit'),
  );
  expect((await records.listVehicles({})).items).toHaveLength(MAX_VEHICLES);
});

test('the personal data export includes saved vehicles', async () => {
  await records.addVehicle(SAMPLE_VEHICLE);

  const response = await fetch(`${stack.apiUrl}/me/export`, {
    headers: {authorization: `Bearer ${resident.token}`},
  });

  expect(await response.text()).toContain(SAMPLE_VEHICLE.plate);
});
