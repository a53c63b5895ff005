import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { CATEGORIES, metresBetween, TAGS } from '@local-experiences/domain';
import { parse } from 'csv-parse/sync';
import sharp from 'sharp';
import { chooseScenes } from '../../samples/artwork/chooseScenes.js';
import { CATEGORY_SCENES, SCENE_RULES } from '../../samples/artwork/sceneRules.js';

const filesIn = (folder) => {
  const path = fileURLToPath(new URL(`../../samples/${folder}`, import.meta.url));
  return readdirSync(path).map((name) => join(path, name));
};
const sceneName = (path) => basename(path, '.svg');
const sceneFor = (listing) => sceneName(chooseScenes([{ title: 'A place', ...listing }])[0]);

const sceneFiles = filesIn('artwork/scenes');
const samples = filesIn('listings')
  .flatMap((path) => parse(readFileSync(path), { columns: true }))
  .map((row) => ({ ...row, lat: +row.lat, lng: +row.lng, tags: row.tags.split(';') }));

const TOWNS = {
  Stellenbosch: { lat: -33.9346, lng: 18.8668, province: 'Western Cape' },
  'Cape Town': { lat: -33.9258, lng: 18.4232, province: 'Western Cape' },
  Johannesburg: { lat: -26.2023, lng: 28.0436, province: 'Gauteng' },
  Durban: { lat: -29.8579, lng: 31.0292, province: 'KwaZulu-Natal' },
};

describe('the scenes', () => {
  test('match the rules one for one, and the rules use only known tags and scenes', () => {
    const scenes = Object.keys(SCENE_RULES);
    expect(sceneFiles.map(sceneName).sort()).toEqual(scenes.sort());
    expect(scenes).toEqual(expect.arrayContaining(Object.values(CATEGORY_SCENES).flat()));
    expect(TAGS).toEqual(
      expect.arrayContaining(Object.values(SCENE_RULES).flatMap((rule) => rule.tags ?? [])),
    );
  });

  test.each(sceneFiles.map((path) => [sceneName(path), path]))(
    '%s fills a 3:2 frame and needs no font, filter or other file',
    async (_, path) => {
      expect(readFileSync(path, 'utf8')).not.toMatch(/<(text|filter|image)\b/);
      expect(await sharp(path).metadata()).toMatchObject({ width: 1200, height: 800 });
      const thumbnail = await sharp(path).resize(120).toBuffer();
      expect((await sharp(thumbnail).stats()).isOpaque).toBe(true);
    },
  );
});

describe('chooseScenes', () => {
  const covers = chooseScenes(samples);

  test('gives every sample a scene file, the same one each time', () => {
    expect(covers).toHaveLength(samples.length);
    expect(sceneFiles).toEqual(expect.arrayContaining(covers));
    expect(chooseScenes(samples)).toEqual(covers);
  });

  test('goes by what the title names, then by the first tag', () => {
    const place = { ...TOWNS['Cape Town'], category: 'family' };
    expect(sceneFor({ ...place, title: 'Penguin Cove', tags: ['beach'] })).toBe('penguins');
    expect(sceneFor({ ...place, tags: ['kids', 'coffee', 'dancing'] })).toBe('coffee');
  });

  test.each(CATEGORIES)('covers an untagged %s listing', (category) => {
    expect(CATEGORY_SCENES[category]).toContain(sceneFor({ ...TOWNS.Durban, category, tags: [] }));
  });

  test('shows no sea inland', () => {
    const beach = { category: 'outdoor', tags: ['beach'] };
    expect(sceneFor({ ...beach, ...TOWNS.Durban })).toMatch(/surf-beach|tidal-pool/);
    expect(sceneFor({ ...beach, ...TOWNS.Johannesburg })).toBe('koppie-lookout');
    expect(sceneFor({ ...TOWNS.Johannesburg, title: 'Harbour Grill', tags: ['seafood'] })).toBe(
      'seafood-platter',
    );
  });

  test('gives two like places next door to each other different scenes', () => {
    const museum = { ...TOWNS.Durban, title: 'A museum', category: 'culture', tags: ['museum'] };
    const [first, second] = chooseScenes([museum, { ...museum, lat: museum.lat + 0.001 }]);
    expect(first).not.toBe(second);
  });

  test.each(Object.entries(TOWNS))('seldom repeats a scene on the next card in %s', (_, town) => {
    const feed = samples
      .map((sample, index) => ({ metres: metresBetween(town, sample), cover: covers[index] }))
      .sort((a, b) => a.metres - b.metres)
      .slice(0, 40);
    const repeats = feed.filter(({ cover }, index) => cover === feed[index - 1]?.cover);
    expect(repeats.length).toBeLessThanOrEqual(2);
  });
});
