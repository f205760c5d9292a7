import smpp, {type Command, type Pdu} from 'smpp';
import type {SmsAccount, SmsSender} from '.';
import {UPSTREAM_TIMEOUT} from '../upstreamError';
import {buildSegments} from './smppSegments';

const VERSION_3_4 = 0x34;
const INTERNATIONAL_NUMBER = {dest_addr_ton: 1, dest_addr_npi: 1};

/** Opens a connection. A command that times out closes it, which fails every pending command. */
const connectToSmsc = (url: string) => {
  const session = smpp.connect({url, rejectUnauthorized: true});
  const connectionFailure = new Promise<never>((_, reject) => {
    session.on('error', reject);
    session.on('close', () =>
      reject(new Error('SMPP connection closed or timed out')),
    );
  });
  session.on('enquire_link', (pdu: Pdu) => session.send(pdu.response()));

  const sendCommand = async (command: Command, fields: object) => {
    const timer = setTimeout(() => session.destroy(), UPSTREAM_TIMEOUT);
    const {command_status: status} = await Promise.race([
      new Promise<Pdu>(resolve => session[command](fields, resolve)),
      connectionFailure,
    ]).finally(() => clearTimeout(timer));
    if (status !== 0) {
      throw new Error(`SMPP ${command} failed with status ${status}`);
    }
  };

  return {sendCommand, close: () => session.destroy()};
};

type Connection = ReturnType<typeof connectToSmsc>;

const bindTransmitter = async (account: SmsAccount): Promise<Connection> => {
  const connection = connectToSmsc(account.url);
  try {
    await connection.sendCommand('bind_transmitter', {
      system_id: account.user,
      password: account.password,
      interface_version: VERSION_3_4,
    });
    return connection;
  } catch (error) {
    connection.close();
    throw error;
  }
};

const unbindTransmitter = (connection: Connection) =>
  connection.sendCommand('unbind', {}).finally(connection.close);

/** SMSCs limit the binds of one account, so concurrent messages share a bind until it is idle. */
export const createSmppSender = (account: SmsAccount): SmsSender => {
  let sharedBind: Promise<Connection> | undefined;
  let previousUnbind = Promise.resolve();
  let pendingCount = 0;

  return {
    async send(mobile, text) {
      sharedBind ??= previousUnbind.then(() => bindTransmitter(account));
      const bind = sharedBind;
      pendingCount++;
      try {
        const connection = await bind;
        for (const segment of buildSegments(text)) {
          await connection.sendCommand('submit_sm', {
            ...segment,
            ...INTERNATIONAL_NUMBER,
            source_addr: account.sender,
            destination_addr: `86${mobile}`,
          });
        }
      } finally {
        pendingCount--;
        if (pendingCount === 0) {
          sharedBind = undefined;
          // The SMSC has the message by now, so a failed unbind must not cause a resend.
          previousUnbind = bind.then(unbindTransmitter).catch(() => {});
        }
      }
    },
  };
};
