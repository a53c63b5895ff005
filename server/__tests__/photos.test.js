import sharp from 'sharp';
import { storePhoto } from '../src/services/photos.js';
import { createMemoryMediaStore } from './support/memoryMediaStore.js';
import { picture } from './support/pictures.js';

test.each(['jpeg', 'webp'])(
  'a sideways %s with GPS tags is stored upright, without metadata',
  async (format) => {
    const store = createMemoryMediaStore();
    const bytes = await picture()
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'S' } })
      .toFormat(format)
      .toBuffer();
    expect(await storePhoto(store, bytes)).toMatchObject({ width: 400, height: 600 });
    expect(store.files.size).toBe(3);
    for (const file of store.files.values())
      expect((await sharp(file).metadata()).exif).toBeUndefined();
  },
);

// Which stored corner each EXIF orientation shows at the top left.
test.each([
  [1, 'northwest'],
  [2, 'northeast'],
  [3, 'southeast'],
  [4, 'southwest'],
  [5, 'northwest'],
  [6, 'southwest'],
  [7, 'southeast'],
  [8, 'northeast'],
])('orientation %i puts the %s corner at the top left', async (orientation, gravity) => {
  const mark = await picture('white').resize(100, 100).png().toBuffer();
  const bytes = await picture('black')
    .composite([{ input: mark, gravity }])
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
  const store = createMemoryMediaStore();
  const { storagePath, width } = await storePhoto(store, bytes);
  const [topLeft] = await sharp(await store.get(`${storagePath}-full.webp`))
    .raw()
    .toBuffer();
  expect([topLeft > 200, width]).toEqual([true, orientation < 5 ? 600 : 400]);
});

test('another format, or a file cut short, is refused', async () => {
  const halves = ['jpeg', 'png', 'webp'].map(async (format) => {
    const whole = await picture().toFormat(format).toBuffer();
    return whole.subarray(0, whole.length * 0.8);
  });
  for (const bytes of await Promise.all([picture().gif().toBuffer(), ...halves]))
    await expect(storePhoto(createMemoryMediaStore(), bytes)).rejects.toThrow(
      'whole JPEG, PNG or WebP',
    );
});
