import {z} from 'zod';
import {noInput, type Endpoint} from '../../domain/endpoint';
import type {Services} from '../services';
import {UpstreamError} from '../upstream/upstreamError';

const healthEndpoint = {
  summary: 'Whether this process can serve requests',
  method: 'get',
  path: '/health',
  access: 'guest',
  input: noInput,
  output: z.object({status: z.literal('ok')}),
} as const satisfies Endpoint;

export const serveHealth = ({api, db}: Services) =>
  api.addRoute(healthEndpoint, async () => {
    await db.raw('select 1').catch(error => {
      throw new UpstreamError('database', error);
    });
    return {status: 'ok' as const};
  });
