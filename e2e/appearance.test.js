/** Every screen, in each theme. With SCREENSHOTS set to a folder, it also saves a picture of each. */
import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import sharp from 'sharp';
import { importSamples } from '../server/src/importer/samples.js';
import { useAppInBrowser } from './support/app.js';
import { tour } from './support/tour.js';

const app = useAppInBrowser(async (server) => {
  await importSamples(server.stores);
  await server.catchUp();
});

test.each([
  ['light', 390],
  ['dark', 390],
  ['light', 320],
])(
  'in %s at %i px, no screen overflows or has a serious accessibility finding',
  async (system, width) => {
    const findings = [];
    await tour(
      app,
      { theme: { system }, viewport: { width, height: width === 320 ? 568 : 844 } },
      async (name, { page }) => {
        if (process.env.SCREENSHOTS)
          await page.screenshot({
            path: join(process.env.SCREENSHOTS, `${system}-${width}-${name}.png`),
          });
        if (await page.evaluate('document.documentElement.scrollWidth > innerWidth'))
          findings.push(`${name}: overflows`);
        const { violations } = await new AxeBuilder({ page }).analyze();
        for (const { id, nodes } of violations.filter(({ impact }) =>
          ['serious', 'critical'].includes(impact),
        ))
          findings.push(`${name}: ${id}: ${nodes[0].html}`);
      },
    );
    expect(findings).toEqual([]);
  },
  300_000,
);

test('acceptance 12: with dark chosen on a light phone, every screen is dark, also after a restart', async () => {
  const bright = [];
  // The tour ends on a screen that it opens by loading the app again.
  await tour(
    app,
    { theme: { system: 'light', chosen: 'dark', label: 'Dark' } },
    async (name, { page }) => {
      const margin = await sharp(await page.screenshot())
        .extract({ left: 2, top: 300, width: 4, height: 540 })
        .greyscale()
        .raw()
        .toBuffer();
      if (margin.sort()[margin.length / 2] > 50) bright.push(name);
    },
  );
  expect(bright).toEqual([]);
}, 300_000);

test('a keyboard alone reaches a place and saves it', async () => {
  const { page, button, field, see } = await app.open();
  async function tabToAndPress(locator) {
    await locator.waitFor();
    for (
      let presses = 0;
      presses < 60 && !(await locator.evaluate((element) => element.matches(':focus')));
      presses++
    )
      await page.keyboard.press('Tab');
    await page.keyboard.press('Enter');
  }
  await tabToAndPress(button('Choose a town instead'));
  await field('Search for a town').waitFor();
  await tabToAndPress(button('Durban'));
  await tabToAndPress(page.getByRole('region', { name: 'Near you' }).getByRole('link').first());
  await see('Directions');
  await tabToAndPress(page.getByRole('button', { name: /^Save / }));
  expect(await page.getByRole('button', { name: /^Unsave / }).textContent()).toContain('Saved');
});

test('the Tab key goes down the feed in order, past its first page', async () => {
  const { page, cards } = await app.openFeed();
  await cards().first().getByRole('link').focus();
  const distances = [];
  while (distances.length < 25) {
    const [, amount, unit] = /([\d.]+) (k?m)/.exec(await page.locator(':focus').innerText());
    distances.push(amount * (unit === 'km' ? 1000 : 1));
    await page.waitForTimeout(250);
    for (const key of ['Tab', 'Tab']) await page.keyboard.press(key);
  }
  expect(distances).toEqual(distances.toSorted((a, b) => a - b));
});
