/** Installs the package outside the checkout, from a tarball and from the latest commit, and runs the feed from each. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startServerProcess } from '../server/__tests__/support/command.js';

const CHECKOUT = new URL('..', import.meta.url);
const scratch = mkdtempSync(join(tmpdir(), 'install-'));
const npm = (cwd, ...args) =>
  execFileSync('npm', [...args, '--loglevel=error'], { cwd, stdio: 'inherit' });

async function check(name, source) {
  const folder = join(scratch, name);
  mkdirSync(folder);
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(folder, 'install', source);
  const settings = {
    COMMAND: join(folder, 'node_modules/.bin/local-experiences'),
    DATA_DIR: join(folder, 'data'),
  };
  const { url, stop } = await startServerProcess(settings, '--samples');
  try {
    const { items } = await (await fetch(`${url}/api/v1/feed?lat=-33.93&lng=18.86`)).json();
    const [, script] = /src="(\/_expo[^"]*index[^"]*)"/.exec(await (await fetch(url)).text());
    for (const path of [items[0].photo.cardUrl, script])
      assert.ok((await fetch(url + path, { method: 'HEAD' })).ok, path);
    console.log(`From ${name}: the feed, its photos and the web app are served`);
  } finally {
    await stop();
  }
}

try {
  npm(CHECKOUT, 'pack', '--pack-destination', scratch);
  await check('tarball', join(scratch, readdirSync(scratch)[0]));
  await check('git', `git+${CHECKOUT.href.replace(/\/$/, '')}`);
} finally {
  rmSync(scratch, { recursive: true });
}
