import {Readable} from 'node:stream';
import {portalBackOffice} from '../../dev/matters/backOffice';
import {generateIdNumber} from '../../dev/samples/people';
import {addDays} from '../../domain/time';
import {
  createDocumentPhoto,
  FREE_MATTER_ID,
  PAID_MATTER_ID,
} from '../support/applications';
import {createPartnerActions, createResidentClient} from './clients';
import {createRandom} from './random';

const OPERATIONS_PER_SLOT_GROUP = 100;

const createInParallel = (count, create) =>
  Readable.from(Array(count).keys()).map(create, {concurrency: 8}).toArray();

const getIdNumber = index =>
  generateIdNumber(addDays('1975-01-01', index), '101', '339901');

/** Each resident also saves the next one as a patient, so every person can be booked by two accounts. */
const createResidents = (stack, {residentCount}, history) =>
  createInParallel(residentCount, async index => {
    const account = await stack.createResident({
      phone: String(15_000_000_000 + index),
      idNumber: getIdNumber(index),
    });
    const api = createResidentClient(account, history);
    const relativeIndex = (index + 1) % residentCount;
    const relative = await api.patients.addPatient({
      name: '王秀英',
      idNumber: getIdNumber(relativeIndex),
      relation: 'other',
    });
    return {
      api,
      relativeIndex,
      selfPatientId: account.patientId,
      relativePatientId: relative.id,
    };
  });

const listUnrestrictedDepartments = async ({api}) => {
  const departments = [];
  for (const {id} of (await api.hospitals.listHospitals({})).items) {
    departments.push(...(await api.hospitals.listDepartments({id})).items);
  }
  return departments.filter(({minAge, maxAge}) => !minAge && !maxAge);
};

/** A group is four small slots with one department and fee, so a booking can move between them. */
const createSlotGroup = (partners, departments, today, random) => {
  const departmentId = random.pick(departments).id;
  const feeFen = random.pick([0, 1500, 1990, 2500, 5000, 5000, 10_000, 30_000]);
  // These dates are open and cancellable at any time of day, even if the run crosses midnight.
  const firstDate = addDays(today, random.between(3, 5));
  return Promise.all(
    [firstDate, addDays(firstDate, 1)].flatMap(date =>
      ['am', 'pm'].map(period =>
        partners.addSlot({
          departmentId,
          feeFen,
          date,
          period,
          remaining: random.between(1, 6),
        }),
      ),
    ),
  );
};

export const createFixtures = async (stack, options, history) => {
  await stack.fakePartners.publish();
  const partners = createPartnerActions(stack, history);
  const residents = await createResidents(stack, options, history);
  const departments = await listUnrestrictedDepartments(residents[0]);
  const today = await stack.getToday();
  const slotGroups = await createInParallel(
    options.operationCount / OPERATIONS_PER_SLOT_GROUP,
    index =>
      createSlotGroup(
        partners,
        departments,
        today,
        createRandom(options.seed, index, 'slot group'),
      ),
  );
  const matters = await Promise.all(
    [FREE_MATTER_ID, PAID_MATTER_ID].map(async matterId => ({
      matterId,
      answers: await stack.callBackOffice(portalBackOffice.getSampleAnswers, {
        matterId,
      }),
    })),
  );
  const photo = new Blob([await createDocumentPhoto(60, 80)], {
    type: 'image/jpeg',
  });
  return {partners, residents, slotGroups, matters, photo};
};
