import pg from 'pg';
import {startDatabaseProxy} from '../support/databaseProxy';
import {startCluster} from './cluster';
import {startLoadBalancer} from './network/loadBalancer';
import {startPartnerProxy} from './network/partnerProxy';
import {createRandom} from './random';

const buildEnvironment = (stack, databaseProxy, partnerProxy) => {
  const partnersUrl = stack.fakePartners.url;
  const proxiedSettings = Object.entries(stack.environment).map(
    ([name, value]) => [
      name,
      value.replaceAll(`${partnersUrl}/systems`, `${partnerProxy.url}/systems`),
    ],
  );
  return {
    ...Object.fromEntries(proxiedSettings),
    DATABASE_URL: databaseProxy.url,
    LOG_LEVEL: 'error',
    // Overrides any real feed in the caller's environment.
    GTFS_URL: `${partnersUrl}/transit/gtfs.zip`,
    GTFS_REALTIME_URL: '',
  };
};

/** Starts two production processes, with a proxy on each of their connections. */
export const startDeployment = async (stack, {seed}, history) => {
  const databaseProxy = await startDatabaseProxy(stack.databaseUrl);
  const partnerProxy = await startPartnerProxy({
    partnersUrl: stack.fakePartners.url,
    random: createRandom(seed, 'partner proxy'),
    history,
  });
  const cluster = await startCluster(
    stack,
    buildEnvironment(stack, databaseProxy, partnerProxy),
    history,
  );
  const loadBalancer = await startLoadBalancer({
    port: stack.apiPort,
    random: createRandom(seed, 'load balancer'),
    cluster,
    history,
  });
  const pool = new pg.Pool({connectionString: stack.databaseUrl, max: 2});

  return {
    stack,
    cluster,
    databaseProxy,
    partnerProxy,
    loadBalancer,

    /** Bypasses `databaseProxy`. */
    runSql: async (sql, values?) => (await pool.query(sql, values)).rows,

    async stop() {
      await cluster.killAll();
      loadBalancer.close();
      partnerProxy.close();
      databaseProxy.close();
      await pool.end();
    },
  };
};
