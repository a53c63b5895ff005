/**
 * Lets commands use the embedded database while a server holds it. The server listens on loopback
 * for a secret that only the data folder's owner can read. A connection is one turn on the pool.
 */
import { randomBytes, timingSafeEqual } from 'node:crypto';
import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { deserialize, serialize } from 'node:v8';
import { UserError } from '../errors.js';

// A command that is suspended in mid-transaction must not hold up the server's writes for long.
const LONGEST_PAUSE_MS = 20_000;

const addressFile = (dataDir) => join(dataDir, 'relay.json');
const toLine = (message) => `${serialize(message).toString('base64')}\n`;
const fromLine = (line) => deserialize(Buffer.from(line, 'base64'));

async function lendConnection(pool, socket) {
  const connection = await pool.connect();
  try {
    if (socket.destroyed) return;
    const lines = createInterface(socket);
    socket.on('close', () => lines.close()).write('\n');
    for await (const line of lines) {
      const reply = await connection
        .query(...fromLine(line))
        .catch(({ message, code }) => ({ error: { message, code } }));
      socket.write(toLine(reply));
    }
  } finally {
    await connection.query('rollback').finally(connection.release);
  }
}

export const forgetRelay = (dataDir) => rm(addressFile(dataDir), { force: true });

/** Returns a function that stops the relay. */
export async function startRelay(pool, dataDir) {
  const secret = randomBytes(32);
  const server = createServer({ noDelay: true }, (socket) => {
    const drop = () => socket.destroy();
    socket.on('error', drop).setTimeout(LONGEST_PAUSE_MS, drop);
    socket.once('data', (offered) => {
      const isOwner = offered.length === secret.length && timingSafeEqual(offered, secret);
      if (isOwner) lendConnection(pool, socket).catch(drop);
      else drop();
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const address = { port: server.address().port, secret: secret.toString('hex') };
  await writeFile(addressFile(dataDir), JSON.stringify(address), { mode: 0o600 });
  return () => forgetRelay(dataDir).finally(() => server.close());
}

async function borrowConnection({ port, secret }) {
  const socket = connect({ port, host: '127.0.0.1', noDelay: true });
  socket.write(Buffer.from(secret, 'hex'));
  const lines = createInterface(socket)[Symbol.asyncIterator]();
  async function nextLine() {
    const { value } = await lines.next().catch(() => ({}));
    if (value !== undefined) return value;
    throw new UserError('The server stopped before this command finished. Run it again.');
  }
  await nextLine();
  return {
    async query(text, values) {
      socket.write(toLine([text, values]));
      const reply = fromLine(await nextLine());
      if (reply.error) throw Object.assign(new Error(), reply.error);
      return reply;
    },
    release: () => socket.end(),
  };
}

/** A pool that goes through the server that holds the folder, or null when no server offers one. */
export async function openRelayedPool(dataDir) {
  const address = await readFile(addressFile(dataDir), 'utf8').then(JSON.parse, () => null);
  return address && { connect: () => borrowConnection(address), end: async () => {} };
}
