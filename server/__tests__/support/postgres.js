import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';
const execute = promisify(execFile);

/** Debian keeps the server's programs off the PATH. */
function locate(program) {
  if (!existsSync(DEBIAN_VERSIONS)) return program;
  return join(DEBIAN_VERSIONS, String(Math.max(...readdirSync(DEBIAN_VERSIONS))), 'bin', program);
}

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** A new PostgreSQL on loopback: `{url, pid, start, stop, remove}`. */
export async function startPostgres(settings = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'postgres-'));
  const port = await freePort();
  // PostgreSQL refuses to run as root.
  const asOwner = process.getuid() === 0 ? ['runuser', '-u', 'postgres', '--'] : [];
  if (asOwner.length > 0) await execute('chown', ['postgres', folder]);
  function run(program, ...args) {
    const [file, ...rest] = [...asOwner, locate(program), '-D', folder, ...args];
    return execute(file, rest, { cwd: folder });
  }
  const options = Object.entries({
    listen_addresses: '127.0.0.1',
    port,
    unix_socket_directories: folder,
    ...settings,
  })
    .map(([name, value]) => `-c ${name}=${value}`)
    .join(' ');
  const start = () => run('pg_ctl', '-w', '-l', join(folder, 'log'), '-o', options, 'start');
  const stop = () => run('pg_ctl', '-w', '-m', 'fast', 'stop');

  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C.UTF-8');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    pid: async () => parseInt(await readFile(join(folder, 'postmaster.pid'), 'utf8'), 10),
    start,
    stop,
    remove: () => stop().finally(() => rm(folder, { recursive: true })),
  };
}
