import type {SmsAccount, SmsSender} from '.';
import {UPSTREAM_TIMEOUT} from '../upstreamError';

export const createKannelSender = (account: SmsAccount): SmsSender => ({
  async send(mobile, text) {
    const url = new URL(account.url);
    const query = {
      username: account.user,
      password: account.password,
      from: account.sender,
      to: `+86${mobile}`,
      text,
      // Without both parameters Kannel accepts Chinese text but corrupts it.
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
      throw new Error(`Kannel sendsms failed with status ${response.status}`);
    }
  },
});
