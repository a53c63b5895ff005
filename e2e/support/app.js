import { searchTowns } from '@local-experiences/domain';
import { chromium } from 'playwright-core';
import { startTestServer } from '../../server/__tests__/support/testServer.js';
import { controlsOf } from './controls.js';

export const WEDNESDAY = Date.parse('2027-01-06T10:00+02:00');
export const [STELLENBOSCH] = searchTowns('Stellenbosch');

/**
 * Gives a test file the real server, filled by `fill`, and a browser. Each `open` is a new browser
 * profile, as good as another phone. A test fails if its page throws, or tries to reach another host.
 */
export function useAppInBrowser(fill) {
  let browser;
  const contexts = [];
  const problems = [];
  const app = {
    async open(options, url = app.server.url) {
      const context = await browser.newContext({
        viewport: { width: 390, height: 844 },
        timezoneId: 'Africa/Johannesburg',
        ...options,
      });
      contexts.push(context);
      context.setDefaultTimeout(20_000);
      context.on('weberror', (thrown) => problems.push(thrown.error().message));
      context.on(
        'console',
        (line) => /Content Security Policy/.test(line.text()) && problems.push(line.text()),
      );
      context.on(
        'request',
        (request) =>
          /^http/.test(request.url()) &&
          !request.url().startsWith(app.server.url) &&
          problems.push(request.url()),
      );
      await context.clock.setSystemTime(WEDNESDAY);
      const page = await context.newPage();
      await page.goto(url);
      return controlsOf(page);
    },
    async openFeed(options) {
      const phone = await app.open(options);
      await phone.button('Choose a town instead').click();
      await phone.chooseTown('Stell', 'Stellenbosch');
      await phone.see('Nearest first');
      return phone;
    },
  };

  beforeAll(async () => {
    app.server = await startTestServer(() => WEDNESDAY);
    await fill?.(app.server);
    browser = await chromium.launch({ executablePath: process.env.CHROME_PATH });
  });
  afterAll(() => Promise.all([browser?.close(), app.server?.close()]));
  afterEach(async () => {
    await Promise.all(contexts.splice(0).map((context) => context.close()));
    expect(problems.splice(0)).toEqual([]);
  });
  return app;
}
