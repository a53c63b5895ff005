/** The Maestro flows need a device. This follows their steps in the web build, so every label that they use must exist. */
import { readFileSync, readdirSync } from 'node:fs';
import { parseAllDocuments } from 'yaml';
import { eventually } from '../server/__tests__/support/eventually.js';
import { importSamples } from '../server/src/importer/samples.js';
import { useAppInBrowser } from './support/app.js';

const FLOWS = new URL('../client/maestro/', import.meta.url);

const app = useAppInBrowser(async (server) => {
  await importSamples(server.stores);
  await server.catchUp();
});

const stepsOf = (file) =>
  parseAllDocuments(readFileSync(new URL(file, FLOWS), 'utf8'))[1]
    .toJS()
    .flatMap((step) =>
      step.runFlow
        ? stepsOf(step.runFlow)
        : Object.entries(step).map(([command, value]) => ({ command, value })),
    );

/** As in Maestro, a selector is a pattern for the whole of an element's text or label, on the screen in front. */
function find(page, selector) {
  const pattern = new RegExp(`^${selector}$`);
  const inFront = page.locator('xpath=//*[not(ancestor::*[@aria-hidden="true"])]');
  return page
    .getByText(pattern)
    .or(page.getByLabel(pattern))
    .and(inFront)
    .filter({ visible: true });
}

async function tapOn(page, selector) {
  if (!selector.id) return find(page, selector).last().click();
  const target = page.getByTestId(selector.id);
  const { width, height } = await target.boundingBox();
  const [across, down] = selector.point.split(',').map(parseFloat);
  await target.click({ position: { x: (width * across) / 100, y: (height * down) / 100 } });
}

const COMMANDS = {
  tapOn,
  longPressOn: (page, selector) => find(page, selector).first().click({ delay: 700 }),
  inputText: (page, text) => page.keyboard.type(text),
  pressKey: (page, key) => page.keyboard.press(key),
  assertVisible: (page, selector) =>
    eventually(async () => [selector, (await find(page, selector).count()) > 0], [selector, true]),
  assertNotVisible: (page, selector) =>
    eventually(async () => [selector, await find(page, selector).count()], [selector, 0]),
};

test.each(readdirSync(FLOWS).filter((name) => name.endsWith('.yml')))(
  '%s finds each of its labels',
  async (file) => {
    const [launch, ...steps] = stepsOf(file);
    expect(launch.command).toBe('launchApp');
    const { page } = await app.open({ permissions: [] });
    for (const { command, value } of steps) await COMMANDS[command](page, value);
  },
);
