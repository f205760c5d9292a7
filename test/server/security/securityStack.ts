import {createApplicant} from '../../support/applications';
import {startTestStack} from '../../support/testStack';
import {buildPartnerRequest, buildRequest, sendRequest} from './httpClient';

export const getRouteName = ({method, path}) =>
  `${method.toUpperCase()} ${path}`;

/** Like `setUpServer`, but the clock is set only once, so that sessions and fixtures outlive a test. */
export const setUpSecurityStack = () => {
  const stack = {
    findEndpoint: route =>
      stack.server.endpoints.find(endpoint => getRouteName(endpoint) === route),

    callRoute: (route, input, {token} = {}) =>
      sendRequest(stack.apiUrl, {
        ...buildRequest(stack.findEndpoint(route), input),
        token,
      }),

    async sendPartnerMessage(partnerId, message) {
      const request = buildPartnerRequest(partnerId, JSON.stringify(message));
      expect(await sendRequest(stack.apiUrl, request)).toMatchObject({
        status: 200,
      });
    },

    createOwner: person => createApplicant(stack, person),
  };
  beforeAll(async () => {
    Object.assign(stack, await startTestStack());
    await stack.resetToNextMorning();
  });
  afterAll(() => stack.stop());
  return stack;
};
