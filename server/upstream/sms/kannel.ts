import type {SmsAccount} from '.';
import {UPSTREAM_TIMEOUT} from '../upstreamError';

export const sendByKannel = async (
  account: SmsAccount,
  internationalNumber: string,
  text: string,
): Promise<void> => {
  const url = new URL(account.url);
  const query = {
    username: account.user,
    password: account.password,
    from: account.sender,
    to: `+${internationalNumber}`,
    text,
    // Without both of these Kannel accepts Chinese and sends garbage.
    coding: '2',
    charset: 'UTF-8',
  };
  for (const [name, value] of Object.entries(query)) {
    url.searchParams.set(name, value);
  }
  const response = await fetch(url, {
    redirect: 'error',
    signal: AbortSignal.timeout(UPSTREAM_TIMEOUT),
  });
  await response.body?.cancel();
  if (response.status !== 202) {
    throw new Error(`Kannel answered ${response.status}`);
  }
};
