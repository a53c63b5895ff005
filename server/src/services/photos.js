import { createHash } from 'node:crypto';
import { EXPERIENCE_LIMITS, PHOTO_TOO_LARGE } from '@local-experiences/domain';
import sharp from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { UserError } from '../errors.js';

const MOST_PIXELS = 110_000_000;
const LOWEST_QUALITY = 5;

const FULL = { width: 1280, height: 1280, fit: 'inside', quality: 60, mostBytes: 250_000 };
const CROPS = {
  thumb: { width: 360, height: 240, quality: 45, mostBytes: 10_000 },
  card: { width: 720, height: 405, quality: 50, mostBytes: 66_000 },
};

export const PHOTO_SIZES = ['full', ...Object.keys(CROPS)];
export const photoFileName = (storagePath, size) => `${storagePath}-${size}.webp`;

/** Mobile data is dear, so a busy picture gives up quality until it fits. */
async function encode(picture, { quality, mostBytes, ...shape }) {
  const bytes = await picture.clone().resize(shape).webp({ quality }).toBuffer();
  if (bytes.length <= mostBytes || quality <= LOWEST_QUALITY) return bytes;
  return encode(picture, { ...shape, mostBytes, quality: Math.floor(quality * 0.65) });
}

/** A WebP of one lossy picture chunk has no room for metadata. */
const isBareWebp = (bytes) =>
  bytes.toString('latin1', 8, 16) === 'WEBPVP8 ' && bytes.readUInt32LE(16) + 21 >= bytes.length;

/** A WebP's header states its length. */
export const isWholeWebp = (bytes) => bytes.length > 8 && bytes.length >= bytes.readUInt32LE(4) + 8;

async function decode(picture) {
  const { data, info } = await picture.raw().toBuffer({ resolveWithObject: true });
  return sharp(data, { raw: info });
}

/** A file that is a full size already stays as it is, so an exported photo imports unchanged. */
async function toFullSize(bytes) {
  const source = sharp(bytes, { limitInputPixels: MOST_PIXELS });
  const { format, width, height } = await source.metadata();
  if (!['jpeg', 'png', 'webp'].includes(format)) throw new Error(`it is ${format}`);
  if (isBareWebp(bytes) && Math.max(width, height) <= FULL.width && bytes.length <= FULL.mostBytes)
    return bytes;
  const shape = { ...FULL, withoutEnlargement: true };
  return encode(
    await decode(source.autoOrient().resize(shape).flatten({ background: 'white' })),
    shape,
  );
}

function refusePhoto(error) {
  throw new UserError(
    `A photo must be a whole JPEG, PNG or WebP of at most 110 megapixels (${error.message.split('\n')[0]})`,
  );
}

/** Stores a photo upright, without metadata, in each size: `{storagePath, width, height, thumbhash}`. */
export async function storePhoto(mediaStore, bytes) {
  if (bytes.length > EXPERIENCE_LIMITS.photoBytes) throw new UserError(PHOTO_TOO_LARGE);
  const full = await toFullSize(bytes).catch(refusePhoto);
  const picture = await decode(sharp(full)).catch(refusePhoto);
  const storagePath = createHash('sha256').update(full).digest('hex').slice(0, 24);
  await Promise.all(
    PHOTO_SIZES.map(async (size) => {
      const name = photoFileName(storagePath, size);
      if (mediaStore.has(name)) return;
      await mediaStore.put(name, size === 'full' ? full : await encode(picture, CROPS[size]));
    }),
  );
  const { width, height } = await picture.metadata();
  const tiny = await picture.clone().resize(48, 32).ensureAlpha().raw().toBuffer();
  const thumbhash = Buffer.from(rgbaToThumbHash(48, 32, tiny)).toString('base64');
  return { storagePath, width, height, thumbhash };
}

export const deletePhoto = (mediaStore, storagePath) =>
  Promise.all(PHOTO_SIZES.map((size) => mediaStore.remove(photoFileName(storagePath, size))));
