import { expect } from '@playwright/test';

import { hostActivity, test } from './fixtures.js';
import { button, cards, choosePlace, shown } from './steps.js';

test('Explore narrows by position, searched place and type', async ({ page, context, server }) => {
  await hostActivity(server);
  await hostActivity(server, { city: 'Kyoto', type: 'event', title: 'Lantern night' });
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 35.01, longitude: 135.77 });

  await page.goto('/');
  await expect(shown(page, 'Within 25 km of your location')).toBeVisible();
  await expect(cards(page)).toHaveText([/Lantern night.*09:00 – 17:30/]);

  await choosePlace(page, 'Find a place', 'Lisbon');
  await expect(cards(page)).toHaveText([/Coast walk/]);

  await button(page, 'Anywhere').click();
  await expect(cards(page)).toHaveCount(2);
  await button(page, 'Events').click();
  await expect(cards(page)).toHaveText([/Lantern night/]);
  await button(page, 'Hangouts').click();
  await expect(shown(page, 'No hangouts here yet')).toBeVisible();
});
