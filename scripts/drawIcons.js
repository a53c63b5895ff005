/** Draws the app's icon, and its mark for Android's icon and the splash screen: node scripts/drawIcons.js */
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const inClient = (path) => fileURLToPath(new URL(`../client/${path}`, import.meta.url));
const { brand, sun, white } = JSON.parse(readFileSync(inClient('src/theme/colours.json'))).fixed;

// A map pin with the sun over a flat-topped mountain inside it.
const MARK = `
  <path d="M0 300C-60 200-230 70-230-80a230 230 0 0 1 460 0C230 70 60 200 0 300Z" fill="${white}"/>
  <clipPath id="window"><circle cy="-80" r="165"/></clipPath>
  <g clip-path="url(#window)">
    <circle cx="-62" cy="-140" r="52" fill="${sun}"/>
    <path d="M-170-10-112-70-80-36-44-96H78L112-40 170 0V90H-170Z" fill="${brand}"/>
  </g>`;

function draw(name, scale, background = '') {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">${background}<g transform="scale(${scale})">${MARK}</g></svg>`;
  return sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(inClient(`assets/${name}.png`));
}

await draw('icon', 1.2, `<rect x="-512" y="-512" width="1024" height="1024" fill="${brand}"/>`);
await draw('mark', 0.9);
