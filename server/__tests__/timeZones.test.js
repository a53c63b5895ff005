import { execFileSync } from 'node:child_process';

const SEARCH_THROUGH_A_WEEK = `
  import { SYNTHETIC_NOW, syntheticCatalogue } from '${new URL('support/syntheticCatalogue.js', import.meta.url)}';
  const { catalogue, pick, point } = syntheticCatalogue(500);
  const dates = [{ date: 'today' }, { date: 'weekend' }, { openNow: true }, { from: '2027-01-30', to: '2027-01-30' }];
  for (let hour = 0; hour < 168; hour++) {
    process.stdout.write(catalogue.search({ ...point(), ...pick(dates), limit: 3 }, SYNTHETIC_NOW + hour * 3_600_000));
  }`;

const repliesIn = (TZ) =>
  execFileSync(process.execPath, ['--input-type=module', '-e', SEARCH_THROUGH_A_WEEK], {
    env: { ...process.env, TZ },
    encoding: 'utf8',
  });

test.each(['America/Los_Angeles', 'Pacific/Kiritimati'])(
  'a server in %s answers as one in South Africa',
  (zone) => {
    const atHome = repliesIn('Africa/Johannesburg');
    expect(atHome).toContain('"distanceM"');
    expect(repliesIn(zone)).toBe(atHome);
  },
);
