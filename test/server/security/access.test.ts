import {randomUUID} from 'node:crypto';
import {confirmEmail} from '../../support/accountSteps';
import * as resources from './ownedResources';
import {
  instantiateFixture,
  listOwnedIdFields,
  ROUTE_FIXTURES,
} from './routeFixtures';
import {getRouteName, setUpSecurityStack} from './securityStack';

const stack = setUpSecurityStack();

/** Names every route and middleware that Express dispatches to, through nested routers. */
const listLayers = (router, prefix = '') =>
  router.stack.flatMap(({route, handle, rawPath}) => {
    const path = `${prefix}${rawPath === '/' ? '' : rawPath}`;
    if (route) {
      return Object.keys(route.methods).map(method =>
        getRouteName({method, path}),
      );
    }
    return handle.stack ? listLayers(handle, path) : `USE ${path}/*`;
  });

describe('the route table', () => {
  const listDeclaredRoutes = () => stack.server.endpoints.map(getRouteName);

  test('has no handler without a declared access level', () => {
    const undeclaredLayers = [
      // Signatures authenticate partners.
      'POST /partners/:partnerId',
      // The request log, two for response headers, compression, the 404 fallback and the error handler.
      ...Array(6).fill('USE /*'),
    ];

    expect(listLayers(stack.server.app.router).sort()).toEqual(
      [...listDeclaredRoutes(), ...undeclaredLayers].sort(),
    );
  });

  test('has a fixture for every route', () => {
    expect(new Set(ROUTE_FIXTURES.map(({route}) => route))).toEqual(
      new Set(listDeclaredRoutes()),
    );
  });
});

describe('each route', () => {
  let visitor, otherResident;

  beforeAll(async () => {
    visitor = await stack.createVisitor();
    otherResident = await stack.createOwner();
  });

  describe.each(ROUTE_FIXTURES)('$title', fixture => {
    const {route, access, foreignIdStatus = 404} = fixture;
    let endpoint, ownedIdFields, owner, input;

    beforeAll(async () => {
      endpoint = stack.findEndpoint(route);
      ownedIdFields = listOwnedIdFields(endpoint, fixture);
      ({owner, input} = await instantiateFixture(stack, fixture));
    });

    const expectSuccess = ({status, text}) =>
      expect({status, text}).toMatchObject({status: endpoint.status ?? 200});

    // The input is created again because a sign-in code works only once.
    const expectPublic = async caller =>
      expectSuccess(
        await stack.callRoute(
          route,
          await fixture.createInput(owner, stack),
          caller,
        ),
      );

    const expectStatus = async (caller, status) =>
      expect(await stack.callRoute(route, input, caller)).toMatchObject({
        status,
      });

    /** Puts each of the owner's ids in turn into `callerInput`, and expects the response to an unknown id. */
    const expectOwnerIdsUnknown = async (caller, callerInput) => {
      for (const field of ownedIdFields) {
        const callWithId = id =>
          stack.callRoute(route, {...callerInput, [field]: id}, caller);
        const unknownId = Array.isArray(input[field])
          ? [randomUUID()]
          : randomUUID();

        const response = await callWithId(input[field]);

        expect({field, ...response}).toMatchObject({status: foreignIdStatus});
        if (!fixture.createsUnknownId) {
          expect(response).toEqual(await callWithId(unknownId));
        }
      }
    };

    test('as a guest', () =>
      access === 'guest' ? expectPublic() : expectStatus(undefined, 401));

    test('as a visitor', async () => {
      if (access === 'guest') {
        await expectPublic(visitor);
      } else if (access === 'verified') {
        await expectStatus(visitor, 403);
      } else if (ownedIdFields.length > 0) {
        await expectOwnerIdsUnknown(visitor, input);
      } else {
        // A new visitor, because the route may end the session.
        await expectPublic(await stack.createVisitor());
      }
    });

    test('as another resident, and then as the owner', async () => {
      const otherInput =
        ownedIdFields.length > 1
          ? await fixture.createInput(otherResident, stack)
          : input;
      await expectOwnerIdsUnknown(otherResident, otherInput);

      const response = await stack.callRoute(route, input, owner);

      expectSuccess(response);
      if (response.json) {
        // Parsing drops undeclared fields, such as the columns of a row returned by mistake.
        expect(response.json).toEqual(endpoint.output.parse(response.json));
      }
    });
  });
});

test('another resident cannot acknowledge a notification', async () => {
  const owner = await stack.createOwner();
  const {id} = await resources.createNotification(owner, stack);
  const {api} = await stack.createResident();

  await api.notifications.markDelivered({ids: [id]});

  expect(await owner.api.notifications.listNotifications({})).toMatchObject({
    items: [{id, delivered: false}],
  });
});

describe('the routes that take no owned id', () => {
  let owner, ownerValues;

  beforeAll(async () => {
    const fullName = `司徒${randomUUID()}`;
    const homeAddress = `文澜路 ${randomUUID()}`;
    owner = await stack.createOwner({fullName});
    const id = await owner.createCompleteDraft(undefined, {homeAddress});
    await owner.matters.submitApplication({id});
    ownerValues = [
      id,
      fullName,
      homeAddress,
      owner.phone,
      owner.patientId,
      await confirmEmail(stack, owner),
    ];
    for (const createResource of [
      resources.createMove,
      resources.createNotification,
      resources.createPatient,
      resources.createCarer,
      resources.createBooking,
      resources.createWaitlistEntry,
      resources.createVehicle,
      resources.createBillAccount,
      resources.createPayment,
    ]) {
      ownerValues.push((await createResource(owner, stack)).id);
    }
  });

  const findOwnerValues = async caller => {
    const readFixtures = ROUTE_FIXTURES.filter(
      fixture =>
        fixture.route.startsWith('GET') &&
        listOwnedIdFields(stack.findEndpoint(fixture.route), fixture).length ===
          0,
    );
    let responseText = '';
    for (const {route, createInput} of readFixtures) {
      const input = await createInput(caller, stack);
      const {status, text} = await stack.callRoute(route, input, caller);
      expect({route, status}).toEqual({route, status: 200});
      responseText += text;
    }
    return ownerValues.filter(value => responseText.includes(value));
  };

  test('return all of the owner’s data to the owner', async () => {
    expect(await findOwnerValues(owner)).toEqual(ownerValues);
  });

  test('return none of the owner’s data to another resident', async () => {
    expect(await findOwnerValues(await stack.createOwner())).toEqual([]);
  });
});
