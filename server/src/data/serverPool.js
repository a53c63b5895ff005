import pg from 'pg';

export const LONGEST_HOLD_MS = 20_000;

/** Connections to a PostgreSQL server, which lists them under `name`. */
export function openServerPool(url, name) {
  const pool = new pg.Pool({
    connectionString: url,
    application_name: name,
    connectionTimeoutMillis: 5000,
    // A stalled database never closes its end, which would keep a stopped server's process alive.
    allowExitOnIdle: true,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  // A dropped connection fails its query and is replaced; unheard, these events would end the process.
  const ignore = () => {};
  return pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
}

/**
 * Makes a database that has stopped answering count as down. With pg's own `query_timeout`, the
 * connection would go back to the pool with its query still running.
 */
export function dropStalledConnections(pool) {
  const deadlines = new WeakMap();
  pool
    .on('acquire', (client) => {
      const deadline = setTimeout(() => client.end(), LONGEST_HOLD_MS);
      deadlines.set(client, deadline);
    })
    .on('release', (error, client) => clearTimeout(deadlines.get(client)));
}
