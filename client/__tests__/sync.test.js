import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { newPhone } from './support/phone';
import { KAFEE, MILL, WALK, callServer, newMember } from './support/server';

const noSignal = () => Promise.reject(new TypeError('Network request failed'));
const endSession = (phone) => callServer('DELETE', '/sessions/current', phone.token());
const marksOf = ({ saves, thumbs, hiddenItems, collections }) => ({
  saves,
  thumbs,
  hiddenItems,
  collections: collections.map(({ id, name, experienceIds }) => ({ id, name, experienceIds })),
});

// The app's own retries wait on timers. With those stopped, a test decides when each phone tries.
beforeAll(() => jest.useFakeTimers());

async function signedInPhone(member) {
  const phone = await newPhone();
  await phone.signIn(member);
  return phone;
}

test('a heart that phone A removes stays removed when phone B, long offline, reconnects', async () => {
  const member = await newMember();
  const a = await signedInPhone(member);
  a.app.setMark('saves', MILL, true);
  await a.app.sync();
  const b = await signedInPhone(member);
  b.app.setMark('saves', WALK, true);
  a.app.setMark('saves', MILL, false);
  await a.app.sync();
  await b.app.sync();
  expect([b.library().saves, (await member.read()).saves]).toEqual([[WALK], [WALK]]);
});

test('a thumbs-up whose reply is lost, and is retried, counts once', async () => {
  const phone = await signedInPhone(await newMember());
  const { thumbsCount: before } = await callServer('GET', `/experiences/${MILL}`, phone.token());
  const counts = [];
  phone.network = async (request, deliver) => {
    const response = await deliver();
    counts.push((await response.json()).thumbsCount);
    return noSignal();
  };
  phone.app.setMark('thumbs', MILL, true);
  expect([await phone.app.sendQueue(), await phone.app.sendQueue()]).toEqual([false, false]);
  expect(counts).toEqual([before + 1, before + 1]);
});

test('a refused change is undone with a message, and those after it still go', async () => {
  const phone = await signedInPhone(await newMember());
  phone.app.setMark('saves', randomUUID(), true);
  phone.app.setMark('saves', MILL, true);
  await phone.app.sendQueue();
  expect(phone.library().saves).toEqual([MILL]);
  expect(phone.app.useNoticeStore.getState().notice.text).toMatch(/undone.*no longer available/);
});

test("after a 401 the data stays that member's: another neither sees nor merges it", async () => {
  const [first, second] = [await newMember(), await newMember()];
  const phone = await signedInPhone(first);
  await endSession(phone);
  phone.app.setMark('saves', MILL, true);
  await phone.app.sendQueue();
  phone.app.setMark('saves', WALK, true);
  expect([phone.app.useLibraryStore.getState().profile, phone.library().saves]).toEqual([
    null,
    [MILL, WALK],
  ]);

  await phone.signIn(second);
  expect([phone.library().saves, (await second.read()).saves]).toEqual([[], []]);
  await phone.app.signOut();
  await phone.restart();
  await phone.signIn(first);
  expect((await first.read()).saves).toEqual([MILL, WALK]);
});

test("a guest's saves that a full account cannot take come back on signing out", async () => {
  const member = await newMember();
  const phone = await signedInPhone(member);
  for (const length of [100, 1]) {
    const collections = Array.from({ length }, () => ({ id: randomUUID(), name: 'Trip' }));
    await callServer('POST', '/me/merge', phone.token(), { collections });
  }
  await phone.app.signOut();
  phone.app.setMark('saves', MILL, true);
  phone.app.changeLibrary({ type: 'nameCollection', id: randomUUID(), name: 'Mine' });
  await phone.signIn(member);
  await phone.app.signOut();
  expect(phone.library()).toMatchObject({ saves: [MILL], collections: [{ name: 'Mine' }] });
});

test("one member's theme and searches do not reach the next member", async () => {
  const phone = await signedInPhone(await newMember());
  phone.app.changeLibrary({ type: 'theme', theme: 'dark' });
  phone.app.useSearchStore.setState({ recentSearches: ['wine'] });
  await phone.app.signOut();
  const next = await newMember();
  await phone.signIn(next);
  expect((await next.read()).profile.theme).toBe('system');
  expect(phone.app.useSearchStore.getState().recentSearches).toEqual([]);
});

/** What the server should hold, given each change once, in the order in which they first reached it. */
function expectedFrom(arrivals) {
  const lists = { saves: new Set(), thumbs: new Set(), 'hidden-items': new Set() };
  const collections = new Map();
  const deleted = new Set();
  for (const { method, path, body } of arrivals) {
    const [kind, id, part, item] = path.split('/').slice(4);
    const given = JSON.parse(body ?? '{}');
    const change = method === 'PUT' ? 'add' : 'delete';
    const collection = collections.get(id);
    if (kind === 'merge') given.saves.forEach((saved) => lists.saves.add(saved));
    else if (kind in lists) lists[kind][change](id);
    else if (deleted.has(id)) continue;
    else if (part === 'items') collection.items[change](item);
    else if (part === 'order')
      collection.items = new Set([
        ...given.experienceIds.filter((own) => collection.items.has(own)),
        ...collection.items,
      ]);
    else if (method === 'PUT')
      collections.set(id, { items: new Set(), ...collection, name: given.name });
    else collections.delete(id) && deleted.add(id);
  }
  return {
    saves: [...lists.saves],
    thumbs: [...lists.thumbs],
    hiddenItems: [...lists['hidden-items']],
    collections: [...collections].map(([id, { name, items }]) => ({
      id,
      name,
      experienceIds: [...items],
    })),
  };
}

const ACTIONS = {
  mark: (library, { list, item, isOn }) => ({ type: 'mark', list, value: item, isOn }),
  create: () => ({ type: 'nameCollection', id: randomUUID(), name: 'New' }),
  rename: ({ id }, { item }) => id && { type: 'nameCollection', id, name: item },
  collect: ({ id }, { item, isOn }) => id && { type: 'collect', id, experienceId: item, isOn },
  reverse: ({ id, experienceIds }) =>
    id && { type: 'reorder', id, experienceIds: [...experienceIds].reverse() },
  remove: ({ id }) => id && { type: 'deleteCollection', id },
};

const anyStep = fc.record({
  phone: fc.nat(1),
  action: fc.constantFrom(...Object.keys(ACTIONS), 'mark', 'mark', 'collect', 'collect'),
  list: fc.constantFrom('saves', 'thumbs', 'hiddenItems'),
  item: fc.constantFrom(MILL, KAFEE, WALK),
  isOn: fc.constantFrom(true, true, false),
  collection: fc.nat(2),
  event: fc.constantFrom(
    'sync',
    'sync',
    'sync',
    'sync',
    'wait',
    'wait',
    'restart',
    'expire',
    'signIn',
    'signIn',
  ),
  fates: fc.array(fc.constantFrom('arrives', 'arrives', 'lostRequest', 'lostReply'), {
    maxLength: 3,
  }),
});

test('two phones with lost requests, lost replies, restarts and 401s end equal to the server', async () => {
  const property = fc.asyncProperty(
    fc.array(anyStep, { minLength: 40, maxLength: 40 }),
    async (steps) => {
      const member = await newMember();
      const phones = [await newPhone(), await newPhone()];
      const arrivals = new Map();
      let changesMade = 0;
      let fates = [];
      for (const phone of phones) {
        phone.network = async (request, deliver) => {
          const changeId = request.headers['Change-Id'];
          const fate = request.path.includes('/me') && fates.shift();
          if (fate === 'lostRequest') return noSignal();
          const response = await deliver();
          if (changeId && response.status !== 401 && !arrivals.has(changeId))
            arrivals.set(changeId, request);
          return fate === 'lostReply' ? noSignal() : response;
        };
        phone.app.setMark('saves', MILL, true);
        changesMade++;
        fates = ['lostReply'];
        await phone.signIn(member);
      }

      for (const step of steps) {
        const phone = phones[step.phone];
        const change = ACTIONS[step.action](
          phone.library().collections[step.collection] ?? {},
          step,
        );
        if (change && phone.app.changeLibrary(change)) changesMade++;
        fates = [...step.fates];
        if (step.event === 'sync') await phone.app.sync();
        if (step.event === 'restart') await phone.restart();
        if (step.event === 'expire') await endSession(phone);
        if (step.event === 'signIn' && !phone.app.useLibraryStore.getState().profile)
          await phone.signIn(member);
      }

      fates = [];
      for (const phone of phones) await phone.signIn(member);
      await phones[0].app.sync();
      const expected = expectedFrom(arrivals.values());
      expect(arrivals.size).toBe(changesMade);
      for (const library of [await member.read(), ...phones.map((phone) => phone.library())])
        expect(marksOf(library)).toEqual(expected);
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 12, endOnFailure: true });
});
