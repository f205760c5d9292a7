import {once} from 'node:events';
import {text as readText} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';
import {readSettings} from '../../../server/settings/read';
import {
  connectMail,
  mailSettings,
  RecipientRejectedError,
} from '../../../server/upstream/mail';
import {
  findFreePort,
  prepareProductionStack,
} from '../../support/productionProcess';

const RESPONSE_CODES = {'unknown@example.com': 550, 'full@example.com': 452};

const createSender = environment =>
  connectMail(readSettings({mail: mailSettings}, environment).mail);

let server, mailEnvironment, sender, receivedMail;

beforeAll(async () => {
  server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({username, password}, _, respond) =>
      respond(null, {user: `${username}:${password}`}),
    onRcptTo: ({address}, _, respond) => {
      const responseCode = RESPONSE_CODES[address];
      respond(
        responseCode &&
          Object.assign(new Error(`<${address}> rejected`), {responseCode}),
      );
    },
    onData: async (stream, {user, envelope}, respond) => {
      const [headers, body] = (await readText(stream)).split('\r\n\r\n');
      receivedMail = {
        user,
        from: envelope.mailFrom.address,
        to: envelope.rcptTo.map(({address}) => address),
        headers,
        body,
      };
      respond();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  mailEnvironment = {
    SMTP_URL: `smtp://linban:p%40ss@127.0.0.1:${listener.address().port}`,
    MAIL_FROM: 'receipts@example.com',
  };
  sender = createSender(mailEnvironment);
});

afterAll(() => new Promise(resolve => server.close(resolve)));

describe('SMTP sender', () => {
  test('authenticates and sends from the configured address', async () => {
    await sender.send('chen@example.com', 'Receipt', 'Paid');

    expect(receivedMail).toMatchObject({
      user: 'linban:p@ss',
      from: 'receipts@example.com',
      to: ['chen@example.com'],
    });
  });

  test('encodes a Chinese subject and body as UTF-8', async () => {
    const decodeBase64 = text => Buffer.from(text, 'base64').toString();

    await sender.send('chen@example.com', '支付收据', '王𠮷已缴水费');

    const [, subject] = /^Subject: =\?UTF-8\?B\?(.+)\?=/m.exec(
      receivedMail.headers,
    );
    expect(decodeBase64(subject)).toBe('支付收据');
    expect(decodeBase64(receivedMail.body)).toBe('王𠮷已缴水费');
  });

  test('a line break in the subject adds no header', async () => {
    await sender.send(
      'chen@example.com',
      'Receipt\r\nBcc: b@example.com',
      'Paid',
    );

    expect(receivedMail.headers).not.toMatch(/^Bcc:/m);
  });

  test('a permanent rejection is a RecipientRejectedError without the address', async () => {
    const error = await sender
      .send('unknown@example.com', 'a', 'b')
      .catch(cause => cause);

    expect(error).toBeInstanceOf(RecipientRejectedError);
    expect(error.stack).not.toContain('example.com');
  });

  test('a temporary rejection is a retryable error', async () => {
    const error = await sender
      .send('full@example.com', 'a', 'b')
      .catch(cause => cause);

    expect(error.message).toContain('452');
    expect(error).not.toBeInstanceOf(RecipientRejectedError);
  });
});

test('SMTP_URL without MAIL_FROM is a settings error', () => {
  expect(() => createSender({SMTP_URL: 'smtp://127.0.0.1:2525'})).toThrow(
    'MAIL_FROM: must be set together with SMTP_URL',
  );
});

describe('production entry', () => {
  const address = 'chen@example.com';
  let stack, apiWithMail, apiWithoutMail;

  beforeAll(async () => {
    stack = await prepareProductionStack();
    const [processWithMail] = await Promise.all([
      stack.startProcess({...mailEnvironment, PORT: await findFreePort()}),
      stack.startProcess(),
    ]);
    const {api, token} = await stack.createResident();
    apiWithoutMail = api.mail;
    apiWithMail = stack
      .createDriver(processWithMail.url)
      .createClient(token).mail;
  });

  afterAll(() => stack.stop());

  test('confirms an address with the code that it sent over SMTP', async () => {
    await apiWithMail.requestEmailCode({address});
    const [code] = /\d{6}/.exec(receivedMail.body);

    expect(await apiWithMail.confirmEmail({address, code})).toEqual({
      available: true,
      address,
    });
  });

  test('reports a rejected recipient as an error in the address field', async () => {
    await expect(
      apiWithMail.requestEmailCode({address: 'unknown@example.com'}),
    ).rejects.toMatchObject({
      status: 400,
      reply: {fields: {address: expect.stringContaining('Check the spelling')}},
    });
  });

  test('without SMTP_URL, reports that mail is unavailable', async () => {
    expect(await apiWithoutMail.getEmailSettings({})).toMatchObject({
      available: false,
    });
    await expect(
      apiWithoutMail.requestEmailCode({address}),
    ).rejects.toMatchObject({
      reply: {code: 'mail_unavailable'},
    });
  });
});
