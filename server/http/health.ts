import {z} from 'zod';
import {noInput, type Call} from '../../domain/call';
import type {Shared} from '../core';
import {Outage} from '../upstream/outage';

const healthCall = {
  summary: 'Whether this process can serve requests',
  method: 'get',
  path: '/health',
  access: 'guest',
  input: noInput,
  output: z.object({status: z.literal('ok')}),
} as const satisfies Call;

export const serveHealth = ({api, db}: Shared) =>
  api.serve(healthCall, async () => {
    await db.raw('select 1').catch(error => {
      throw new Outage('database', error);
    });
    return {status: 'ok' as const};
  });
