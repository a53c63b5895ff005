import { createHash } from 'node:crypto';
import sharp from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { UserError } from '../errors.js';

const MOST_BYTES = 20_000_000;
const MOST_PIXELS = 110_000_000;
const LOWEST_QUALITY = 5;

const SIZES = {
  thumb: { width: 360, height: 240, quality: 50, mostBytes: 16_000 },
  card: { width: 720, height: 405, quality: 50, mostBytes: 70_000 },
  full: { width: 1280, height: 1280, fit: 'inside', quality: 60, mostBytes: 250_000 },
};

export const photoFileName = (storagePath, size) => `${storagePath}-${size}.webp`;

/** Mobile data is dear, so a busy picture gives up quality until it fits. */
async function encode(picture, { quality, mostBytes, ...shape }) {
  const bytes = await picture.clone().resize(shape).webp({ quality }).toBuffer();
  if (bytes.length <= mostBytes || quality <= LOWEST_QUALITY) return bytes;
  return encode(picture, { ...shape, mostBytes, quality: Math.floor(quality * 0.65) });
}

async function decode(bytes) {
  const source = sharp(bytes, { limitInputPixels: MOST_PIXELS });
  const { format } = await source.metadata();
  if (!['jpeg', 'png', 'webp'].includes(format)) throw new Error(`it is ${format}`);
  return source
    .autoOrient()
    .resize(SIZES.full.width, SIZES.full.height, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true });
}

/** Stores a photo upright, without metadata, in each size: `{storagePath, width, height, thumbhash}`. */
export async function storePhoto(mediaStore, bytes) {
  if (bytes.length > MOST_BYTES) throw new UserError('A photo can be at most 20 MB');
  const { data, info } = await decode(bytes).catch((error) => {
    throw new UserError(
      `A photo must be a whole JPEG, PNG or WebP of at most 110 megapixels (${error.message})`,
    );
  });
  const { width, height, channels } = info;
  const picture = sharp(data, { raw: { width, height, channels } });
  const storagePath = createHash('sha256').update(bytes).digest('hex').slice(0, 24);
  await Promise.all(
    Object.entries(SIZES).map(async ([size, shape]) => {
      const encoded = await encode(picture, { ...shape, withoutEnlargement: size === 'full' });
      await mediaStore.put(photoFileName(storagePath, size), encoded);
    }),
  );
  const tiny = await picture.clone().resize(48, 32).ensureAlpha().raw().toBuffer();
  return {
    storagePath,
    width,
    height,
    thumbhash: Buffer.from(rgbaToThumbHash(48, 32, tiny)).toString('base64'),
  };
}
