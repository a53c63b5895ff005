import { Catalogue } from '../src/catalogue/Catalogue.js';
import { syntheticExperiences } from './support/syntheticCatalogue.js';

const NOW = Date.parse('2027-01-06T10:00+02:00');

function loaded(experiences) {
  const catalogue = new Catalogue();
  for (const experience of experiences) catalogue.apply(experience);
  catalogue.table.settle();
  return catalogue;
}

test('before, during and after the rebuild of a tree, replies equal those of a fresh start', async () => {
  const first = [...syntheticExperiences(3000, NOW)];
  const latest = first.map((item, at) => (at % 4 ? item : { ...item, lat: item.lat + 0.5 }));
  const feeds = (catalogue) =>
    latest
      .slice(0, 40)
      .map(({ lat, lng }) => JSON.parse(catalogue.feed({ lat, lng, limit: 20 }, NOW)));
  const expected = feeds(loaded(latest));

  const catalogue = loaded(first.slice(0, 2500));
  const layer = catalogue.table.layer('all');
  expect(feeds(catalogue)).not.toEqual(expected);
  for (const experience of latest) catalogue.apply(experience);
  expect(feeds(catalogue)).toEqual(expected);

  const settled = catalogue.table.settle();
  expect(layer.isOutgrown).toBe(true);
  expect(feeds(catalogue)).toEqual(expected);

  await settled;
  expect(layer.isOutgrown).toBe(false);
  expect(feeds(catalogue)).toEqual(expected);
});
