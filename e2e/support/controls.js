import { PASSWORD } from '../../server/__tests__/support/callers.js';

/** Ways to use the app on a page. Finding by role leaves out the screens that are not showing. */
export function controlsOf(page) {
  const withRole = (role) => (name) => page.getByRole(role, { name, exact: true });
  const button = withRole('button');
  const field = withRole('textbox');
  const text = (wanted) => page.getByText(wanted).filter({ visible: true });
  const see = (wanted) => text(wanted).first().waitFor();
  const tab = (name) => page.getByRole('tab', { name, exact: true }).click();
  const cards = () => page.getByTestId('card').filter({ has: page.getByRole('link') });
  const card = (title) => cards().filter({ hasText: title });

  async function fillSignIn({ email }) {
    await field('E-mail').fill(email);
    await field('Password').fill(PASSWORD);
    await field('Password').press('Enter');
    await field('Password').waitFor({ state: 'detached' });
  }
  return {
    page,
    button,
    field,
    pill: withRole('checkbox'),
    text,
    see,
    tab,
    cards,
    card,
    fillSignIn,
    rows: () => page.getByTestId('row').filter({ visible: true }),
    longPress: (locator) => locator.click({ delay: 700 }),
    setOffline: (isOffline) => page.context().setOffline(isOffline),
    async chooseTown(typed, name) {
      await page.getByLabel('Search for a town').fill(typed);
      await page.getByRole('button').filter({ hasText: name }).first().click();
      await button(`Change location: ${name}`).waitFor();
    },
    async signIn(member) {
      await tab('Profile');
      await button('Sign in').click();
      await fillSignIn(member);
      await see(`Signed in as ${member.email}`);
    },
    async drag(from, dx, dy) {
      await page.mouse.move(from.x, from.y);
      await page.mouse.down();
      for (let step = 1; step <= 15; step++) {
        await page.mouse.move(from.x + (dx * step) / 15, from.y + (dy * step) / 15);
        await page.waitForTimeout(20);
      }
      await page.mouse.up();
    },
  };
}

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: Math.round(x + width / 2), y: Math.round(y + height / 2) };
}
