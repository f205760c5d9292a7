import {once} from 'node:events';
import {text as readText} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';
import {readSettings} from '../../../server/settings/read';
import {
  connectMail,
  mailSettings,
  RecipientRejectedError,
} from '../../../server/upstream/mail';

const RESPONSE_CODES = {'unknown@example.com': 550, 'full@example.com': 452};

const createSender = environment =>
  connectMail(readSettings({mail: mailSettings}, environment).mail);

describe('SMTP sender', () => {
  let server, sender, receivedMail;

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
    sender = createSender({
      SMTP_URL: `smtp://linban:p%40ss@127.0.0.1:${listener.address().port}`,
      MAIL_FROM: 'receipts@example.com',
    });
  });

  afterAll(() => new Promise(resolve => server.close(resolve)));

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

describe('settings', () => {
  test('there is no sender without SMTP_URL', () => {
    expect(createSender({})).toBeUndefined();
  });

  test('SMTP_URL without MAIL_FROM stops the server from starting', () => {
    expect(() => createSender({SMTP_URL: 'smtp://127.0.0.1:2525'})).toThrow(
      'MAIL_FROM: must be set together with SMTP_URL',
    );
  });
});
