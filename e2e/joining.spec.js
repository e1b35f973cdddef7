import { expect } from '@playwright/test';

import { DAY_MS, hostActivity, test } from './fixtures.js';
import { button, cards, openAs, shown, signIn } from './steps.js';

test('a guest who taps Join signs in and is back on the same trip', async ({ page, server }) => {
  const { path } = await hostActivity(server);
  const traveller = await server.signUp({ name: 'Jonas' });

  await page.goto('/');
  await cards(page).filter({ hasText: 'Coast walk' }).click();
  await button(page, 'Join').click();
  await signIn(page, traveller);

  await expect(page).toHaveURL(path);
  await expect(page.getByTestId('members')).toContainText('Jonas');
  expect((await traveller.get(path)).body.membership).toBe('member');
});

test('the last seat fills a hangout until someone leaves', async ({ page, browser, server }) => {
  const { path } = await hostActivity(server, { type: 'hangout', capacity: 2 });
  await openAs(page, await server.signUp(), path);
  await button(page, 'Join').click();
  await expect(shown(page, /^Full$/)).toBeVisible();

  const third = await browser.newPage();
  await openAs(third, await server.signUp(), path);
  await expect(shown(third, 'Every spot is taken.')).toBeVisible();
  await expect(button(third, 'Join')).toBeDisabled();

  await button(page, 'Leave').click();
  await button(page, 'Yes, leave').click();
  await expect(shown(page, '1 of 2 going')).toBeVisible();
  await third.reload();
  await expect(button(third, 'Join')).toBeEnabled();
  await third.close();
});

test('an expired token leads to sign-in and the join still happens', async ({ page, server }) => {
  const { path } = await hostActivity(server);
  const traveller = await server.signUp();
  await openAs(page, traveller, path);
  await expect(button(page, 'Sign in to see everyone')).toBeHidden();
  await expect(button(page, 'Join')).toBeEnabled();

  server.clock.advance(31 * DAY_MS);
  await button(page, 'Join').click();
  await signIn(page, traveller);

  await expect(page).toHaveURL(path);
  await expect(shown(page, '2 of 6 going')).toBeVisible();
  await expect(button(page, 'Leave')).toBeVisible();
});

test('Join is disabled while offline', async ({ page, context, server }) => {
  await page.goto((await hostActivity(server)).path);
  await expect(button(page, 'Join')).toBeEnabled();
  await context.setOffline(true);
  await expect(button(page, 'Join')).toBeDisabled();
  await context.setOffline(false);
  await expect(button(page, 'Join')).toBeEnabled();
});

test('a host approves a request, then cancels', async ({ page, browser, server }) => {
  const { host, path } = await hostActivity(server, { visibility: 'invite' });
  const asker = await browser.newPage();
  await openAs(asker, await server.signUp({ name: 'Priya' }), path);
  await button(asker, 'Request to join').click();
  await expect(button(asker, 'Withdraw request')).toBeVisible();

  await openAs(page, host, path);
  await button(page, 'Approve').click();
  await expect(page.getByTestId('members')).toContainText('Priya');

  await button(page, 'Cancel activity').click();
  await button(page, 'Yes, cancel it').click();
  await expect(shown(page, 'This trip was cancelled.')).toBeVisible();
  await asker.reload();
  await expect(shown(asker, 'This trip was cancelled.')).toBeVisible();
  await asker.close();
});
