const { execFileSync, spawn } = require('node:child_process');
const { mkdtempSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

const CLI = path.join(__dirname, '../../../server/src/cli.js');

/** The real server, in a process of its own, with the places in the fixture. */
module.exports = async () => {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'local-experiences-'));
  const env = {
    ...process.env,
    DATA_DIR: dataDir,
    DATABASE_URL: '',
    HOST: '',
    PORT: '0',
    RATE_LIMIT: '0',
  };
  execFileSync(
    process.execPath,
    [CLI, 'import', '--publish', path.join(__dirname, '../fixtures/places.csv')],
    { env },
  );
  const child = spawn(process.execPath, [CLI, 'serve'], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  globalThis.testServer = { child, dataDir };
  const port = await new Promise((resolve, reject) => {
    child.stdout.on('data', (text) => /^Serving/.test(text) && resolve(/:(\d+)/.exec(text)[1]));
    child.on('exit', () => reject(new Error('The server did not start')));
  });
  process.env.TEST_API_URL = `http://127.0.0.1:${port}`;
};
