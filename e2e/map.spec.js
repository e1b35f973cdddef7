import { expect } from '@playwright/test';

import { hostActivity, test } from './fixtures.js';
import { button, cards, chooseNextMonth, choosePlace, field, shown, signIn } from './steps.js';

const SEARCH = 'Search a city, island or region';

const preview = (page) => page.getByTestId('map').getByTestId('activity-card');

async function openMapAs(page, traveller) {
  await page.goto('/sign-in');
  await signIn(page, traveller);
  await page.getByRole('tab', { name: 'Map' }).click();
}

async function expectPin(page, name) {
  await expect(button(page, name)).toBeInViewport();
}

test('a new hangout has a pin at its city, which leads to it', async ({ page, server }) => {
  await openMapAs(page, await server.signUp());
  await expect(button(page, '0 activities in view')).toBeVisible();

  await page.getByRole('tab', { name: 'Explore' }).click();
  await button(page, 'Host something').click();
  await page.getByRole('radio', { name: 'Hangout' }).click();
  await field(page, 'Title').fill('Sunset picnic');
  await choosePlace(page, 'City', 'Lisbon');
  await chooseNextMonth(page, 'Starts (local time)', '19:00');
  await chooseNextMonth(page, 'Ends (local time)', '21:30');
  await field(page, 'Group size, you included').fill('2');
  await button(page, 'Create activity').click();
  await expect(page.getByTestId('members')).toBeVisible();
  await button(page, 'Back').click();

  await page.getByRole('tab', { name: 'Map' }).click();
  await button(page, 'Hangout: Sunset picnic, Lisbon').click();
  await preview(page).click();
  await expect(shown(page, '1 of 2 going')).toBeVisible();
  await expect(page).toHaveURL(/activities\//);
});

test('searching Goa suggests it, flies there and shows its pins', async ({ page, server }) => {
  const [anjuna, palolem] = ['Hangout: Flea market, Anjuna', 'Trip: Kayaks, Palolem'];
  await hostActivity(server, { city: 'Anjuna', type: 'hangout', title: 'Flea market' });
  const { path } = await hostActivity(server, { city: 'Palolem', title: 'Kayaks' });
  await hostActivity(server);
  await openMapAs(page, await server.signUp());
  await expectPin(page, 'Trip: Coast walk, Lisbon');

  await button(page, SEARCH).click();
  await field(page, 'Search places').pressSequentially('Goa');
  await button(page, 'Goa, India').click();
  await expectPin(page, anjuna);
  await expectPin(page, palolem);
  await expect(button(page, 'Trip: Coast walk, Lisbon')).toBeHidden();

  await button(page, '2 activities in view').click();
  await expect(page.getByRole('dialog').getByTestId('activity-card')).toHaveCount(2);
  await button(page, 'Close').click();

  await button(page, 'Trips').click();
  await expect(button(page, anjuna)).toBeHidden();
  const spot = await button(page, palolem).boundingBox();
  await button(page, palolem).click();
  await preview(page).click();
  await expect(page).toHaveURL(path);
  await button(page, 'Back').click();
  await expect.poll(() => button(page, palolem).boundingBox()).toEqual(spot);
});

test('without location the map opens on the home city', async ({ page, context, server }) => {
  await hostActivity(server);
  await hostActivity(server, { city: 'Kyoto', type: 'event', title: 'Lantern night' });
  await context.grantPermissions([]);
  await openMapAs(page, await server.signUp());
  await expect(shown(page, 'Showing Lisbon, your home city. Enable location')).toBeVisible();
  await expectPin(page, 'Trip: Coast walk, Lisbon');
  await button(page, 'Enable').click();
  await expect(shown(page, 'Allow it in your settings')).toBeVisible();

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 35.08, longitude: 135.87 });
  await button(page, 'My location').click();
  await expectPin(page, 'Event: Lantern night, Kyoto');
  await expect(page.getByRole('img', { name: 'Your location' })).toBeInViewport();
  await expect(button(page, 'Enable')).toBeHidden();
});

test('a count zooms in, and one point opens as a list', async ({ page, server }) => {
  await hostActivity(server, { city: 'Anjuna', title: 'Flea market' });
  await hostActivity(server, { city: 'Anjuna', title: 'Fort walk' });
  await hostActivity(server, { city: 'Palolem', title: 'Kayaks' });
  await page.goto('/map');

  await button(page, '3 activities around Anjuna').click();
  await expectPin(page, 'Trip: Kayaks, Palolem');
  for (let step = 0; step < 4; step++) await button(page, 'Zoom out').click();
  await expectPin(page, '3 activities around Anjuna');
  for (let step = 0; step < 3; step++) await button(page, 'Zoom in').click();

  await button(page, '2 activities in Anjuna').click();
  await expect(cards(page)).toHaveCount(2);
  await cards(page).filter({ hasText: 'Fort walk' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Back').click();
  await expect(cards(page)).toHaveCount(2);
});

test('search and the list still work when no map can be drawn', async ({ page, server }) => {
  await hostActivity(server);
  await page.route('**/basemap/engine/**', (route) => route.abort());
  await page.goto('/map');
  await expect(shown(page, 'The map could not be drawn.')).toBeVisible();
  await choosePlace(page, SEARCH, 'Lisbon');
  await button(page, '1 activity in view').click();
  await expect(cards(page)).toHaveText([/Coast walk/]);
});
