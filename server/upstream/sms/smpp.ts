import {randomInt} from 'node:crypto';
import smpp, {type Command, type Session} from 'smpp';
import type {SmsAccount} from '.';
import {UPSTREAM_TIMEOUT} from '../upstreamError';

const VERSION_3_4 = 0x34;
const UCS2 = 0x08;
const HAS_HEADER = 0x40;
const INTERNATIONAL = {dest_addr_ton: 1, dest_addr_npi: 1};

const UNITS_ALONE = 70;
/** Up to 67 UTF-16 units, which leaves room for the header, never ending inside a surrogate pair. */
const PART = /[^]{1,67}(?![\udc00-\udfff])/g;

const ucs2 = (text: string) => Buffer.from(text, 'utf16le').swap16();

const shortMessages = (text: string) => {
  if (text.length <= UNITS_ALONE) {
    return [{short_message: ucs2(text)}];
  }
  const reference = randomInt(256);
  return (text.match(PART) ?? []).map((part, index, parts) => ({
    esm_class: HAS_HEADER,
    short_message: Buffer.concat([
      Buffer.from([5, 0, 3, reference, parts.length, index + 1]),
      ucs2(part),
    ]),
  }));
};

const request = (session: Session, command: Command, fields: object) =>
  new Promise<void>((resolve, reject) =>
    session[command](fields, ({command_status: status}) =>
      status === 0
        ? resolve()
        : reject(new Error(`SMPP ${command} failed with status ${status}`)),
    ),
  );

export const sendBySmpp = async (
  account: SmsAccount,
  internationalNumber: string,
  text: string,
): Promise<void> => {
  const session = smpp.connect({url: account.url, rejectUnauthorized: true});

  const converse = async () => {
    await request(session, 'bind_transmitter', {
      system_id: account.user,
      password: account.password,
      interface_version: VERSION_3_4,
    });
    for (const message of shortMessages(text)) {
      await request(session, 'submit_sm', {
        ...message,
        ...INTERNATIONAL,
        source_addr: account.sender,
        destination_addr: internationalNumber,
        data_coding: UCS2,
      });
    }
  };

  let deadline: ReturnType<typeof setTimeout> | undefined;
  const broken = new Promise<never>((_, reject) => {
    session.on('error', reject);
    session.on('close', () => reject(new Error('The SMSC hung up')));
    deadline = setTimeout(
      () => reject(new Error('The SMSC did not answer')),
      UPSTREAM_TIMEOUT,
    );
  });
  try {
    await Promise.race([converse(), broken]);
    // The message is taken, so a failed goodbye must not make it be sent again.
    await Promise.race([request(session, 'unbind', {}), broken]).catch(
      () => {},
    );
  } finally {
    clearTimeout(deadline);
    session.destroy();
  }
};
