import {text} from 'node:stream/consumers';
import {getPartnerKeys} from '../../../dev/fakeServer/environment';
import {listenOnLoopback} from '../../../dev/fakeServer/listen';
import {SAMPLE_HOSPITALS} from '../../../dev/hospitals/samples';
import {startTestStack, type TestStack} from '../../support/testStack';

const FORWARDED_HEADERS = /^(content-type|webhook-)/;

const buildProxySettings = (partnerId, proxyUrl) => {
  const getUrl = id => `${proxyUrl}/systems/${id}`;
  const hospitals = SAMPLE_HOSPITALS.map(({id}) => ({
    id,
    url: getUrl(id),
    keys: getPartnerKeys(id),
  }));
  return partnerId === 'hospitals'
    ? {HOSPITALS: JSON.stringify(hospitals)}
    : {[`${partnerId.toUpperCase()}_URL`]: getUrl(partnerId)};
};

/**
 * Starts a server whose messages to the fake `partnerId`, or to all `hospitals`, pass through a loopback
 * proxy. It records them and lets a test replace the reply. An interceptor that throws resets the connection.
 */
export const setUpServerWithProxy = (partnerId, environment = {}) => {
  const stack = {} as TestStack;
  const messages = [];
  const interceptors = new Map();
  let listener;

  const handleRequest = async (req, res) => {
    const body = await text(req);
    const message = JSON.parse(body);
    messages.push(message);
    const forward = async () => {
      const response = await fetch(stack.backOfficeUrl + req.url, {
        method: 'POST',
        headers: Object.entries(req.headers).filter(([name]) =>
          FORWARDED_HEADERS.test(name),
        ),
        body,
      });
      res.statusCode = response.status;
      return response.json();
    };
    const interceptor = interceptors.get(message.type);
    const reply = await (interceptor
      ? interceptor(forward, message.data)
      : forward());
    res.end(JSON.stringify(reply));
  };

  beforeAll(async () => {
    listener = await listenOnLoopback(0, (req, res) =>
      handleRequest(req, res).catch(() => res.destroy()),
    );
    Object.assign(
      stack,
      await startTestStack({
        ...environment,
        ...buildProxySettings(partnerId, listener.url),
      }),
    );
  });
  afterEach(async () => {
    interceptors.clear();
    await stack.setFault('bank', 'ok');
    await stack.setFault('utilities', 'ok');
  });
  afterAll(async () => {
    await stack.stop();
    listener.close();
  });

  const proxy = {
    intercept: (type, interceptor) => interceptors.set(type, interceptor),

    interceptOnce: (type, interceptor) =>
      interceptors.set(type, (...args) => {
        interceptors.delete(type);
        return interceptor(...args);
      }),

    restore: type => interceptors.delete(type),

    getMessages: type =>
      messages.filter(message => message.type === type).map(({data}) => data),
  };
  return {stack, proxy};
};

/** An interceptor that lets the partner process the message and then drops its reply. */
export const dropReply = async forward => {
  await forward();
  throw new Error('Reply dropped');
};
