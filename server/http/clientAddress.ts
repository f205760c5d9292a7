import type {Request} from 'express';
import ipaddr from 'ipaddr.js';

const PREFIX_GROUP_COUNT = 4;

/** The key for limits by IP address. An IPv6 subscriber controls a whole /64, so it counts as one address. */
export const getClientAddress = ({ip = ''}: Pick<Request, 'ip'>): string => {
  if (!ipaddr.isValid(ip)) {
    return ip;
  }
  const address = ipaddr.process(ip);
  if (address.kind() === 'ipv4') {
    return address.toString();
  }
  const groups = address.toNormalizedString().split(':', PREFIX_GROUP_COUNT);
  return `${groups.join(':')}::/64`;
};
