import type {Request} from 'express';
import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_BYTES = 8;

/** The client's IPv4 address or IPv6 /64 prefix. One subscriber controls every address in a /64. */
export const getClientNetwork = ({ip = ''}: Request): string =>
  ipaddr.isValid(ip)
    ? ipaddr.process(ip).toByteArray().slice(0, IPV6_PREFIX_BYTES).join('.')
    : ip;
