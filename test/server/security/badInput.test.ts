import {readdirSync} from 'node:fs';
import path from 'node:path';
import {findPartnerContracts} from '../../../server/openapi/partnerDocument';
import {generateBadRequests} from './badRequests';
import {
  BAD_BODIES,
  BAD_BODY_HEADERS,
  BAD_HEADERS,
  insertPlaceholder,
  isAcceptableResponse,
  listPaths,
  replacePlaceholder,
  selectJsonValues,
} from './badValues';
import {buildPartnerRequest, sendRequest} from './httpClient';
import {PARTNER_FIXTURES} from './partnerFixtures';
import {instantiateFixture, ROUTE_FIXTURES} from './routeFixtures';
import {setUpSecurityStack} from './securityStack';

const ADAPTER_DIRECTORY = path.join(__dirname, '../../../server/upstream');

const INBOUND_MESSAGES = findPartnerContracts(
  readdirSync(ADAPTER_DIRECTORY).map(name =>
    require(path.join(ADAPTER_DIRECTORY, name)),
  ),
).flatMap(({inbound}) => inbound);

/** Together they return everything that a partner's message can store. */
const PARTNER_DATA_PATHS = [
  '/payments',
  '/applications',
  '/notifications',
  '/matters',
  '/hospitals',
  '/slots/earliest?q=mingcheng',
];

const stack = setUpSecurityStack();

const expectAcceptableResponse = async request => {
  const response = await sendRequest(stack.apiUrl, request);
  if (!isAcceptableResponse(response)) {
    const description = JSON.stringify({...request, body: `${request.body}`});
    throw new Error(
      `Received ${response.status} ${response.text} for ${description.slice(0, 1500)}`,
    );
  }
};

test.concurrent.each(ROUTE_FIXTURES)(
  '$title never fails on bad input',
  async fixture => {
    const {owner, input} = await instantiateFixture(stack, fixture);
    const endpoint = stack.findEndpoint(fixture.route);

    for (const request of generateBadRequests(endpoint, input)) {
      await expectAcceptableResponse({...request, token: owner.token});
    }

    if (endpoint.method !== 'get') {
      // The export reads back every value that was accepted and stored.
      await expectAcceptableResponse({path: '/me/export', token: owner.token});
    }
  },
);

describe('partner messages', () => {
  test('every inbound message has a fixture', () => {
    const listTypes = messages => messages.map(({type}) => type).sort();

    expect(listTypes(PARTNER_FIXTURES)).toEqual(listTypes(INBOUND_MESSAGES));
  });

  test('a bad envelope, header or partner id never fails the server', async () => {
    const validRequest = buildPartnerRequest('bank', '{}');
    const bodies = [
      ...BAD_BODIES,
      '{"type":"__proto__","data":{}}',
      '{"type":"order.changed"}',
      '{"type":"order.changed","data":null}',
    ];
    const headerSets = [
      ...BAD_HEADERS,
      ...BAD_BODY_HEADERS,
      {'webhook-id': '\xff.\xff'},
      {'webhook-timestamp': '9'.repeat(400)},
      {'webhook-signature': `v1, v1,= ,, v1,${'A'.repeat(43)}=`},
    ];

    for (const request of [
      ...bodies.map(body => buildPartnerRequest('bank', body)),
      ...headerSets.map(headers => ({
        ...validRequest,
        headers: {...validRequest.headers, ...headers},
      })),
      ...['%', '%00', '__proto__'].map(id => buildPartnerRequest(id, '{}')),
    ]) {
      await expectAcceptableResponse(request);
    }
  });

  test.each(PARTNER_FIXTURES)(
    '$type never fails on bad input',
    async ({type, partnerId, prepare}) => {
      const message = INBOUND_MESSAGES.find(each => each.type === type);
      const owner = await stack.createOwner();
      const buildData = await prepare(stack, owner);
      const validData = await buildData();
      await stack.sendPartnerMessage(partnerId, {type, data: validData});

      for (const valuePath of listPaths(validData)) {
        for (const json of selectJsonValues(
          message.data,
          validData,
          valuePath,
          `${type} ${valuePath}`,
        )) {
          const data = insertPlaceholder(await buildData(), valuePath);
          const body = replacePlaceholder(JSON.stringify({type, data}), json);
          await expectAcceptableResponse(buildPartnerRequest(partnerId, body));
        }
      }

      for (const readPath of PARTNER_DATA_PATHS) {
        await expectAcceptableResponse({path: readPath, token: owner.token});
      }
    },
  );
});

test('no request polluted Object.prototype', () => {
  expect({}).not.toHaveProperty('isPolluted');
});

test('no background job failed on a stored value', () => {
  expect(
    stack.logLines.find(line => line.includes('job failed')),
  ).toBeUndefined();
});
