import {z} from 'zod';
import {noInput, type Endpoint} from '../../domain/endpoint';
import {createUnavailableError} from '../../domain/errors';
import {SECOND} from '../../domain/time';
import type {Services} from '../services';

const DATABASE_PROBE_TIMEOUT = 5 * SECOND;

const createProbeEndpoint = (path: string, summary: string) =>
  ({
    summary,
    method: 'get',
    path,
    access: 'guest',
    input: noInput,
    output: z.object({status: z.literal('ok')}),
  }) as const satisfies Endpoint;

const OK = {status: 'ok'} as const;

/** Readiness ignores partners: an outage of one must not take the other areas out of service. */
export const serveHealth = ({api, db}: Services) => {
  let isReady = true;

  api.addRoute(
    createProbeEndpoint('/health/live', 'Liveness: the process responds'),
    async () => OK,
  );

  for (const path of ['/health', '/health/ready']) {
    api.addRoute(
      createProbeEndpoint(path, 'Readiness: the process can serve requests'),
      async () => {
        if (!isReady) {
          throw createUnavailableError();
        }
        await db.raw('select 1').timeout(DATABASE_PROBE_TIMEOUT);
        return OK;
      },
    );
  }

  return {
    markNotReady() {
      isReady = false;
    },
  };
};
