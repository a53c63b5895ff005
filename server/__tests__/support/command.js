import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const CLI = fileURLToPath(new URL('../../src/cli.js', import.meta.url));

function start(settings, args) {
  // An empty value counts as unset, and keeps a developer's .env out of the test.
  const env = {
    ...process.env,
    DATABASE_URL: '',
    HOST: '',
    PORT: '0',
    RATE_LIMIT: '0',
    ...settings,
  };
  const child = spawn(process.execPath, [settings.COMMAND ?? CLI, ...args], { env });
  const run = { child, output: '' };
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (text) => (run.output += text));
  run.ended = once(child, 'close').then(([status]) => ({ status, output: run.output }));
  return run;
}

/** Runs the command to its end: `{status, output}`. */
export const runCommand = (settings, ...args) => start(settings, args).ended;

/** `serve` in a process of its own: `{url, stop(signal)}`. */
export async function startServerProcess(settings, ...options) {
  const run = start(settings, ['serve', ...options]);
  const url = await new Promise((resolve, reject) => {
    run.child.stdout.on('data', () => {
      const port = /Serving at \S+:(\d+)/.exec(run.output)?.[1];
      if (port) resolve(`http://127.0.0.1:${port}`);
    });
    run.ended.then(({ output }) => reject(new Error(output)));
  });
  const stop = (signal = 'SIGTERM') => {
    run.child.kill(signal);
    return run.ended;
  };
  return { url, pid: run.child.pid, stop };
}
