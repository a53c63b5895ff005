/** What a release stored must open in every later one. Fixtures are never regenerated: add new ones. */
import { randomUUID } from 'node:crypto';
import { cp, readFile, readdir, rm, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { PGlite } from '@electric-sql/pglite';
import { readConfig } from '../src/config.js';
import { withDatabase } from '../src/data/database.js';
import { readExperiences, readPlaces } from '../src/data/experiences.js';
import { readCards } from '../src/services/library.js';
import { PASSWORD, callerAt, curate, photoForm } from './support/callers.js';
import { runCommand, startServerProcess } from './support/command.js';
import { picture } from './support/pictures.js';
import { readTables } from './support/readTables.js';
import { newStorage, startTestServer } from './support/testServer.js';

const fixture = (name) => fileURLToPath(new URL(`fixtures/${name}`, import.meta.url));
const failure = (text) => ({ status: 1, output: expect.stringContaining(text) });
let storage;

beforeEach(async () => {
  storage = await newStorage();
});
afterEach(() => rm(storage.DATA_DIR, { recursive: true }));

test('a database of format 001 opens whole, and a newer one is refused', async () => {
  const config = { dataDir: storage.DATA_DIR };
  const old = await PGlite.create(join(config.dataDir, 'database'));
  await old.exec(await readFile(fixture('database-001.sql'), 'utf8'));
  await old.close();

  await withDatabase(config, async (db) => {
    const ids = (await readPlaces(db)).map(({ id }) => id);
    expect(await readExperiences(db, ids)).toHaveLength(3);
    expect(await readCards(db, ids, 0)).toMatchObject([
      { title: 'Old Mill', isArchived: true },
      {
        title: 'Wêreld Kafee',
        photos: [{ width: 64 }],
        occurrences: [{ startsAt: '2027-03-06T07:00:00.000Z' }],
      },
    ]);
    await db
      .insertInto('kysely_migration')
      .values({ name: '999-later', timestamp: new Date().toISOString() })
      .execute();
  });
  expect(await runCommand({ DATA_DIR: config.dataDir }, 'coverage')).toEqual(
    failure('newer release'),
  );
});

test('a backup of format 1 restores, and its member can sign in', async () => {
  expect(await runCommand(storage, 'restore', fixture('backup-1'))).toMatchObject({ status: 0 });
  const server = await startServerProcess(storage);
  try {
    const { token } = (
      await callerAt(server.url)('post', '/sessions', {
        email: 'member@example.com',
        password: PASSWORD,
      })
    ).body;
    const { body } = await callerAt(server.url, token)('get', '/me');
    expect(body).toMatchObject({
      collections: [{ name: 'Trip' }],
      cards: [{ title: 'Wêreld Kafee', thumbsCount: 1 }],
    });
    expect((await fetch(server.url + body.cards[0].photo.cardUrl)).status).toBe(200);
  } finally {
    await server.stop();
  }
});

test('a newer or damaged backup is refused, and restores nothing', async () => {
  const copy = join(storage.DATA_DIR, 'copy');
  await cp(fixture('backup-1'), copy, { recursive: true });
  const [photo] = await readdir(join(copy, 'media'));
  await truncate(join(copy, 'media', photo), 20);
  expect(await runCommand(storage, 'restore', copy)).toEqual(failure(`${photo} is missing or cut`));
  await writeFile(join(copy, 'saves.jsonl'), '');
  expect(await runCommand(storage, 'restore', copy)).toEqual(failure('saves.jsonl is damaged'));
  await writeFile(join(copy, 'backup.json'), '{"format": 2}');
  expect(await runCommand(storage, 'restore', copy)).toEqual(failure('newer release'));
  expect(await withDatabase(readConfig(storage), readPlaces)).toEqual([]);
});

test('a backup refuses a folder without a database, and names a lost photo but keeps the rest', async () => {
  const [backup, elsewhere] = ['backup', 'elsewhere'].map((name) => join(storage.DATA_DIR, name));
  expect(await runCommand({ DATA_DIR: elsewhere }, 'backup', backup)).toEqual(
    failure('no database'),
  );

  await runCommand(storage, 'restore', fixture('backup-1'));
  const [photo] = await readdir(join(storage.DATA_DIR, 'media'));
  await rm(join(storage.DATA_DIR, 'media', photo));
  expect(await runCommand(storage, 'backup', backup)).toEqual(failure(`Left out ${photo}`));
  expect(await runCommand({ DATA_DIR: elsewhere }, 'restore', backup)).toMatchObject({ status: 0 });
});

test("a running embedded server's backup restores equal to its source, once", async () => {
  const source = await startTestServer(undefined, { DATABASE_URL: '' });
  try {
    const member = await source.signUpCurator();
    const { id } = await curate(member, {
      description: 'Line one\n"two" \\ ê',
      hours: [{ weekday: 1, opens: '09:00', closes: '17:00' }],
    });
    await member.call(
      'post',
      `/curator/experiences/${id}/photos`,
      photoForm(await picture().jpeg().toBuffer()),
    );
    await member.call('post', '/me/merge', {
      saves: [id],
      collections: [{ id: randomUUID(), name: 'Trip', experienceIds: [id] }],
    });
    await member.call('put', `/me/thumbs/${id}`);

    const backup = join(source.dataDir, 'backup');
    expect(await runCommand(source.settings, 'backup', backup)).toMatchObject({ status: 0 });
    expect(await runCommand(source.settings, 'backup', backup)).toEqual(failure('not empty'));
    expect(await runCommand(storage, 'restore', backup)).toMatchObject({ status: 0 });
    expect(await runCommand(storage, 'restore', backup)).toEqual(failure('not empty'));

    const contents = async (db) => [await readTables(db), await readExperiences(db, [id])];
    expect(JSON.stringify(await withDatabase(readConfig(storage), contents))).toBe(
      JSON.stringify(await contents(source.stores.db)),
    );
    const names = await readdir(source.stores.mediaStore.folder);
    expect(names).toHaveLength(3);
    for (const name of names)
      expect(await readFile(join(storage.DATA_DIR, 'media', name))).toEqual(
        await source.stores.mediaStore.get(name),
      );
  } finally {
    await source.close();
  }
});
