import {parseArgs} from 'node:util';
import {z} from 'zod';
import {MINUTE} from '../../domain/time';
import {GUARD_REMOVALS} from './guardRemovals';

const FULL_PROFILE = {
  operationCount: 20_000,
  residentCount: 1000,
  workerCount: 24,
  killCount: 30,
  databaseCutCount: 30,
  /** Each partner enters each of its fault modes this many times. */
  partnerFaultRounds: 3,
  maxFaultDuration: 5000,
  timeout: 30 * MINUTE,
};

const SHORT_PROFILE = {
  operationCount: 500,
  residentCount: 60,
  workerCount: 12,
  killCount: 3,
  databaseCutCount: 3,
  partnerFaultRounds: 1,
  maxFaultDuration: 1000,
  timeout: 3 * MINUTE,
};

export const parseOptions = args => {
  const {values} = parseArgs({
    args,
    options: {
      short: {type: 'boolean'},
      seed: {type: 'string', default: '1'},
      'remove-guard': {type: 'string', multiple: true, default: []},
    },
  });
  const guards = z
    .array(z.enum(Object.keys(GUARD_REMOVALS)))
    .safeParse(values['remove-guard']);
  if (!guards.success) {
    throw new Error(`--remove-guard: ${guards.error.issues[0].message}`);
  }
  return {
    ...(values.short ? SHORT_PROFILE : FULL_PROFILE),
    seed: values.seed,
    removedGuards: guards.data,
  };
};
