import {once} from 'node:events';
import smpp from 'smpp';
import {listenOnLoopback} from '../../../dev/fakeServer/listen';
import {connectSms, smsSettings} from '../../../server/upstream/sms';
import {waitUntil} from '../../support/waitUntil';

const PHONE = '13800000001';
const TEXT = '【邻办】登录验证码 123456，5 分钟内有效。';

const createSender = (provider, url, password = 'secret') =>
  connectSms(
    smsSettings.parse({
      SMS_PROVIDER: provider,
      SMS_URL: url,
      SMS_USER: 'linban',
      SMS_PASSWORD: password,
      SMS_SENDER: '10690001',
    }),
  );

describe('SMPP', () => {
  let server, url, receivedPdus, handleSubmit;
  const getPdus = command =>
    receivedPdus.filter(pdu => pdu.command === command);

  beforeEach(async () => {
    receivedPdus = [];
    handleSubmit = (session, pdu) => session.send(pdu.response());
    server = smpp.createServer(session => {
      session.on('error', () => session.destroy());
      session.on('pdu', pdu => receivedPdus.push(pdu));
      session.on('bind_transmitter', pdu => {
        const status = pdu.password === 'secret' ? 0 : smpp.ESME_RINVPASWD;
        session.send(pdu.response({command_status: status}));
      });
      session.on('submit_sm', pdu => handleSubmit(session, pdu));
      session.on('unbind', pdu => session.send(pdu.response()));
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    url = `smpp://127.0.0.1:${server.address().port}`;
  });

  // The server closes only after the sender has closed its connections.
  afterEach(() => once(server.close(), 'close'));

  test('binds as version 3.4 with the configured credentials', async () => {
    await createSender('smpp', url).send(PHONE, TEXT);

    expect(getPdus('bind_transmitter')).toMatchObject([
      {interface_version: 0x34, system_id: 'linban', password: 'secret'},
    ]);
  });

  test('submits Chinese text as UCS-2 to the international number', async () => {
    await createSender('smpp', url).send(PHONE, TEXT);

    expect(getPdus('submit_sm')).toMatchObject([
      {
        source_addr: '10690001',
        destination_addr: `86${PHONE}`,
        data_coding: 8,
        short_message: {message: TEXT},
      },
    ]);
  });

  test('splits long text into numbered segments between whole characters', async () => {
    await createSender('smpp', url).send(PHONE, `${'邻'.repeat(66)}𠮷的验证码`);

    const segments = getPdus('submit_sm').map(
      ({short_message: {udh, message}}) => ({
        countAndIndex: [...udh[0].subarray(-2)],
        message,
      }),
    );
    expect(segments).toEqual([
      {countAndIndex: [2, 1], message: '邻'.repeat(66)},
      {countAndIndex: [2, 2], message: '𠮷的验证码'},
    ]);
  });

  test('concurrent messages share one bind', async () => {
    const sender = createSender('smpp', url);

    await Promise.all(Array.from({length: 8}, () => sender.send(PHONE, TEXT)));

    expect(getPdus('submit_sm')).toHaveLength(8);
    expect(getPdus('bind_transmitter')).toHaveLength(1);
  });

  test('unbinds when idle', async () => {
    await createSender('smpp', url).send(PHONE, TEXT);

    await waitUntil(() => expect(getPdus('unbind')).toHaveLength(1));
  });

  test('responds to enquire_link', async () => {
    handleSubmit = (session, pdu) =>
      session.enquire_link(() => session.send(pdu.response()));

    await createSender('smpp', url).send(PHONE, TEXT);

    expect(getPdus('enquire_link_resp')).toHaveLength(1);
  });

  test('rejects when the password is wrong', async () => {
    await expect(
      createSender('smpp', url, 'wrong').send(PHONE, TEXT),
    ).rejects.toThrow('SMPP bind_transmitter failed with status 14');
  });

  test('rejects when the SMSC throttles the message', async () => {
    handleSubmit = (session, pdu) =>
      session.send(pdu.response({command_status: smpp.ESME_RTHROTTLED}));

    await expect(createSender('smpp', url).send(PHONE, TEXT)).rejects.toThrow(
      'SMPP submit_sm failed with status 88',
    );
  });

  test('reconnects after the SMSC drops the connection', async () => {
    const sender = createSender('smpp', url);
    const acceptSubmit = handleSubmit;
    handleSubmit = session => session.close();
    await expect(sender.send(PHONE, TEXT)).rejects.toThrow('connection closed');
    handleSubmit = acceptSubmit;

    await sender.send(PHONE, TEXT);

    expect(getPdus('bind_transmitter')).toHaveLength(2);
  });
});

describe('Kannel', () => {
  const sendThroughGateway = async (text, responseStatus) => {
    let query;
    const gateway = await listenOnLoopback(0, (req, res) => {
      query = Object.fromEntries(new URL(req.url, gateway.url).searchParams);
      res.writeHead(responseStatus).end();
    });
    try {
      await createSender('kannel', `${gateway.url}/cgi-bin/sendsms`).send(
        PHONE,
        text,
      );
      return query;
    } finally {
      gateway.close();
    }
  };

  test('sends Chinese text and query delimiters as UTF-8, to be delivered as UCS-2', async () => {
    const text = `${TEXT}王𠮷 &to=1+1#%`;

    expect(await sendThroughGateway(text, 202)).toEqual({
      username: 'linban',
      password: 'secret',
      from: '10690001',
      to: `+86${PHONE}`,
      text,
      coding: '2',
      charset: 'UTF-8',
    });
  });

  test('rejects when the gateway does not accept the message', async () => {
    await expect(sendThroughGateway(TEXT, 403)).rejects.toThrow('status 403');
  });
});
