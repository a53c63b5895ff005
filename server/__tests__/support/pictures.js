import sharp from 'sharp';

export const picture = (background = 'teal') =>
  sharp({ create: { width: 600, height: 400, channels: 3, background } });
