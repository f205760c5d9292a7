import {isIPv4, isIPv6} from 'node:net';
import type {Request} from 'express';

const IPV6_GROUP_COUNT = 8;
const PREFIX_GROUP_COUNT = 4;

const getIpv6Prefix = (address: string) => {
  const [head = [], tail = []] = address
    // A trailing dotted quad occupies two groups.
    .replace(/(\d+\.){3}\d+$/, '0:0')
    .split('::')
    .map(part => part.split(':').filter(Boolean));
  const zeros = Array(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  const groups = [...head, ...zeros, ...tail]
    .slice(0, PREFIX_GROUP_COUNT)
    .map(group => parseInt(group, 16).toString(16));
  return `${groups.join(':')}::/64`;
};

/** The key for limits by IP address. An IPv6 subscriber controls a whole /64, so it counts as one address. */
export const getClientAddress = ({ip = ''}: Pick<Request, 'ip'>): string => {
  const unmappedAddress = ip.replace(/^::ffff:/i, '');
  if (isIPv4(unmappedAddress)) {
    return unmappedAddress;
  }
  return isIPv6(ip) ? getIpv6Prefix(ip) : ip;
};
