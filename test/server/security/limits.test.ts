import {gzipSync} from 'node:zlib';
import sharp from 'sharp';
import {addDays} from '../../../domain/time';
import {createApplicant, FREE_MATTER_ID} from '../../support/applications';
import {createMany} from '../../support/hospitals';
import {prepareProductionStack} from '../../support/productionProcess';
import {buildPartnerRequest, sendRequest} from './httpClient';
import * as resources from './ownedResources';
import {buildSchedule, buildSlot} from './partnerFixtures';

const KB = 1024;
const MB = 1024 * KB;

let stack, owner;

beforeAll(async () => {
  stack = await prepareProductionStack();
  await stack.startProcess({NODE_OPTIONS: '--max-old-space-size=256'});
  await stack.fakePartners.publish();
});

beforeEach(async () => {
  owner = await createApplicant(stack);
});

afterAll(() => stack.stop());

const matchRefusal = (status, limit) => ({
  status,
  json: {reason: expect.stringContaining(limit)},
});

const expectRefusal = (request, status, limit) =>
  expect(request).rejects.toMatchObject({
    status,
    reply: {reason: expect.stringContaining(limit)},
  });

describe('a JSON body', () => {
  const buildDraftBody = byteCount =>
    JSON.stringify({matterId: FREE_MATTER_ID}).padEnd(byteCount);

  const postDraft = (body, headers?) =>
    sendRequest(stack.apiUrl, {
      method: 'post',
      path: '/applications',
      token: owner.token,
      headers: {'content-type': 'application/json', ...headers},
      body,
    });

  test('of 256 KB is accepted', async () => {
    expect((await postDraft(buildDraftBody(256 * KB))).status).toBe(201);
  });

  test('of one more byte is refused', async () => {
    expect(await postDraft(buildDraftBody(256 * KB + 1))).toMatchObject(
      matchRefusal(413, '256 KB'),
    );
  });

  test('that inflates to 200 MB is refused', async () => {
    const body = Buffer.concat(Array(200).fill(gzipSync(' '.repeat(MB))));

    expect(await postDraft(body, {'content-encoding': 'gzip'})).toMatchObject(
      matchRefusal(413, '256 KB'),
    );
  });
});

describe('a partner’s feed', () => {
  const postSchedule = (schedule, byteCount = 0) => {
    const json = JSON.stringify({type: 'schedule.publish', data: schedule});
    const request = buildPartnerRequest('qinghe-2', json.padEnd(byteCount));
    return sendRequest(stack.apiUrl, request);
  };

  test('over 20 MB is refused', async () => {
    expect(await postSchedule(buildSchedule([]), 20 * MB + 1)).toMatchObject(
      matchRefusal(413, '20 MB'),
    );
  });

  test('of nearly 20 MB in which every slot is invalid gets 400', async () => {
    const slot = {
      ...buildSlot('2027/1/7'),
      period: 'AM',
      from: '8:00',
      fee: 15,
    };

    expect(
      await postSchedule(buildSchedule(Array(130_000).fill(slot))),
    ).toMatchObject({status: 400});
  });

  test('with more rows than one statement can bind is stored', async () => {
    const date = addDays(await stack.getToday(), 3);
    const schedule = buildSchedule([buildSlot(date)]);
    const {doctors} = schedule.departments[0];
    for (let index = 0; index < 10_000; index++) {
      doctors.push({...doctors[0], code: `doctor-${index}`});
    }

    expect(await postSchedule(schedule)).toMatchObject({status: 200});
  });
});

describe('an image', () => {
  const uploadImage = async image => {
    const {id} = await resources.createDraft(owner);
    return owner.uploadPhoto(id, 'ID card', image);
  };

  test('over 2 MiB is refused', () =>
    expectRefusal(uploadImage(Buffer.alloc(2 * MB + 1)), 413, '2 MB'));

  test('over 50 megapixels is refused', async () => {
    const size = {width: 7072, height: 7072, channels: 1};
    const image = await sharp(Buffer.alloc(size.width * size.height), {
      raw: size,
    })
      .toColourspace('b-w')
      .png({compressionLevel: 1})
      .toBuffer();

    await expectRefusal(uploadImage(image), 413, '50 megapixels');
  });

  test('is refused as the 31st of an application', async () => {
    const {id} = await resources.createDraft(owner);
    await createMany(30, () => owner.uploadPhoto(id, 'ID card'));

    await expectRefusal(owner.uploadPhoto(id, 'ID card'), 422, '30 photos');
  });
});

test.each([
  [50, 'drafts', resources.createDraft],
  [8, 'patients', resources.createPatient],
  [10, 'vehicles', resources.createVehicle],
  [20, 'bill accounts', resources.createBillAccount],
])('one more than %i %s is refused', async (max, name, createResource) => {
  for (let count = 0; count < max; count++) {
    await createResource(owner, stack);
  }

  await expectRefusal(createResource(owner, stack), 422, `${max} ${name}`);
});

test.each([
  '/matters',
  '/applications',
  '/appointments',
  '/payments',
  '/notifications',
  '/me/access-log',
])('a page of 101 rows of %s is refused', async path => {
  const request = {path: `${path}?limit=101`, token: owner.token};

  expect(await sendRequest(stack.apiUrl, request)).toMatchObject(
    matchRefusal(400, '100'),
  );
});
