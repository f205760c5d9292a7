import express from 'express';
import {collectDefaultMetrics, Gauge, Histogram, register} from 'prom-client';
import {SECOND} from '../domain/time';
import type {Db} from './db/connect';
import {countJobsByKind} from './jobs/stuckJobs';

const DURATION_BUCKETS = [0.005, 0.025, 0.1, 0.25, 0.5, 1, 2.5, 5, 10];

export const requestDuration = new Histogram({
  name: 'linban_http_request_duration_seconds',
  help: 'Duration of HTTP requests, by route pattern',
  labelNames: ['method', 'route', 'status'],
  buckets: DURATION_BUCKETS,
});

export const partnerCallDuration = new Histogram({
  name: 'linban_partner_call_duration_seconds',
  help: 'Duration of calls to partners',
  labelNames: ['partner', 'outcome'],
  buckets: DURATION_BUCKETS,
});

export const jobDuration = new Histogram({
  name: 'linban_job_duration_seconds',
  help: 'Duration of job attempts',
  labelNames: ['kind', 'outcome'],
  buckets: DURATION_BUCKETS,
});

const pendingJobs = new Gauge({
  name: 'linban_jobs_pending',
  help: 'Jobs in the database, scheduled ones included',
  labelNames: ['kind'],
});

const stuckJobs = new Gauge({
  name: 'linban_jobs_stuck',
  help: 'Jobs that are overdue or whose last attempt failed',
  labelNames: ['kind'],
});

const databaseUp = new Gauge({
  name: 'linban_database_up',
  help: '1 if PostgreSQL responded during this scrape',
});

const poolConnections = new Gauge({
  name: 'linban_database_pool_connections',
  help: 'Pool connections that are used or idle, and queries waiting for one',
  labelNames: ['state'],
});

const updateDatabaseGauges = async (db: Db) => {
  const {pool} = db.client;
  poolConnections.set({state: 'used'}, pool.numUsed());
  poolConnections.set({state: 'idle'}, pool.numFree());
  poolConnections.set({state: 'waiting'}, pool.numPendingAcquires());

  // The other metrics must still be served during a database outage.
  const jobCounts = await countJobsByKind(db, new Date())
    .timeout(2 * SECOND)
    .catch(() => undefined);
  databaseUp.set(jobCounts ? 1 : 0);
  pendingJobs.reset();
  stuckJobs.reset();
  for (const {kind, pendingCount, stuckCount} of jobCounts ?? []) {
    pendingJobs.set({kind}, pendingCount);
    stuckJobs.set({kind}, stuckCount);
  }
};

/** A separate app for a separate port, so that no proxy rule is needed to keep it private. */
export const createMetricsApp = (db: Db) => {
  collectDefaultMetrics();
  return express().get('/metrics', async (_req, res) => {
    await updateDatabaseGauges(db);
    res.type(register.contentType).send(await register.metrics());
  });
};
