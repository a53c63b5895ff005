import sharp from 'sharp';
import { createMemoryMediaStore } from '../src/data/mediaStore.js';
import { storePhoto } from '../src/services/photos.js';

const picture = () =>
  sharp({ create: { width: 600, height: 400, channels: 3, background: 'teal' } });

test('a sideways photo with GPS tags is stored upright, without metadata', async () => {
  const store = createMemoryMediaStore();
  const bytes = await picture()
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'S' } })
    .jpeg()
    .toBuffer();
  expect(await storePhoto(store, bytes)).toMatchObject({ width: 400, height: 600 });
  expect(store.files.size).toBe(3);
  for (const file of store.files.values())
    expect((await sharp(file).metadata()).exif).toBeUndefined();
});

test('another format, or a file cut short, is refused', async () => {
  const jpeg = await picture().jpeg().toBuffer();
  for (const bytes of [await picture().gif().toBuffer(), jpeg.subarray(0, jpeg.length / 2)]) {
    await expect(storePhoto(createMemoryMediaStore(), bytes)).rejects.toThrow(
      'whole JPEG, PNG or WebP',
    );
  }
});
