import { randomUUID } from 'node:crypto';
import { STELLENBOSCH } from './app.js';

/** Goes through every screen, sheet and dialog of the sample catalogue, calling `visit(name, phone)` on each. */
export async function tour(app, { theme, viewport }, visit) {
  const curator = await app.server.signUpCurator();
  const { items } = (
    await app.server.call('get', `/feed?lat=${STELLENBOSCH.lat}&lng=${STELLENBOSCH.lng}`)
  ).body;
  const ids = items.map(({ id }) => id);
  const collections = [
    { id: randomUUID(), name: 'Winelands weekend', experienceIds: ids.slice(0, 5) },
  ];
  await curator.call('post', '/me/merge', {
    saves: ids.slice(1, 4),
    hiddenItems: [ids[19]],
    hiddenCategories: ['nightlife'],
    collections,
  });
  await curator.call('patch', '/me', { theme: theme.chosen ?? 'system' });

  const phone = await app.open({ colorScheme: theme.system, ...(viewport && { viewport }) });
  const { page, button, cards, field, pill, see, tab } = phone;
  async function at(name, sign) {
    await (typeof sign === 'string' ? see(sign) : sign.waitFor());
    await page.waitForTimeout(450);
    await visit(name, phone);
  }
  async function close(label = 'Close') {
    await button(label).click();
    await page.getByRole('dialog').waitFor({ state: 'detached' });
  }
  const back = () => button('Back').click();

  if (!theme.chosen) await at('onboarding', 'Use my location');
  await button('Choose a town instead').click();
  await phone.chooseTown('Stell', 'Stellenbosch');
  await tab('Profile');
  if (theme.chosen) await pill(theme.label).click();
  await button('Sign in').click();
  await button('Sign in').click();
  await at('sign-in', 'Enter a password');
  await phone.fillSignIn(curator);
  await at('profile', button('Unhide Nightlife'));
  await button('Delete account').click();
  await at('dialog', 'Delete your account?');
  await close('Cancel');
  await button('Hidden items').click();
  await at('hidden', button(`Unhide ${items[19].title}`));
  await back();
  await button('Curator console').click();
  await at('console', phone.rows().first());
  const venue = items.find(({ hours, repeats }) => hours.length > 0 && repeats.length === 0);
  await field('Search your experiences').fill(venue.title);
  await page.getByRole('link', { name: venue.title }).click();
  await at('editor', field('Title'));
  await button('Add a date').click();
  await button('Add a repeat').click();
  await button('Skip a day of repeat 1').click();
  await at('editor-dates', button('Remove repeat 1'));
  await button('Move the pin').click();
  await at('pin', 'Place the pin here');
  await close();
  await back();
  await back();

  await tab('Feed');
  await at('feed', 'Nearest first');
  await button('Change location: Stellenbosch').click();
  await field('Search for a town').fill('port');
  await at('picker', 'Gqeberha');
  await back();
  await phone.longPress(cards().first());
  await at('card-menu', 'Hide this');
  await close();
  await cards().first().click();
  await at('detail', 'Nearby');
  await button('Add to collection').click();
  await at('collect', 'New collection');
  await close('Done');
  await back();

  await tab('Search');
  await at('browse', page.getByRole('button', { name: /^Outdoor \d/ }));
  await field('Search by name').fill('market');
  await at('search', 'found');
  await button('Filters').click();
  await pill('Pick dates').click();
  await at('filters', 'First day');
  await button('Clear filters').click();
  await close();
  await field('Search by name').fill('');
  await tab('Map');
  await button('Zoom out').click();
  await button('Zoom out').click();
  await at('map', page.getByTestId('cluster').first());
  await button('Recentre').click();
  await page.waitForTimeout(500);
  await page.getByTestId(/^pin-/).first().press('Enter');
  await at('preview', page.getByRole('dialog').getByTestId('card'));
  await close();

  await tab('Saved');
  await at('hearts', cards().first());
  await pill('Collections').click();
  await at('collections', 'Winelands weekend');
  await page.getByRole('link', { name: /Winelands weekend/ }).click();
  await at('collection', page.getByTestId('drag-handle').first());
  await button('Share').click();
  await at('share', page.getByTestId('link'));
  const link = await page.getByTestId('link').textContent();
  await page.goto(link.replace('/s/', '/shared/'));
  await at('shared', 'Save a copy');
  if (theme.chosen) return;
  await page.goto(link);
  await at('shared-page', 'Open in app');
}
