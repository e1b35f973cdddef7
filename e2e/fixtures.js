import { test as base, expect } from '@playwright/test';

import { startTestServer } from '../server/testing/server.js';

export const DAY_MS = 24 * 60 * 60 * 1000;

/** Each test has a server of its own, and fails on any uncaught error in the page. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  server: async ({}, provide) => {
    const server = await startTestServer();
    await provide(server);
    await server.close();
  },
  baseURL: async ({ server }, provide) => provide(await server.listen()),
  page: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await provide(page);
    expect(errors).toEqual([]);
  },
});

/** Has a new traveller host an activity, by default in Lisbon in 60 days. */
export async function hostActivity(server, { city = 'Lisbon', ...fields } = {}) {
  const host = await server.signUp({ name: 'Hana' });
  const day = new Date(Date.now() + 60 * DAY_MS).toISOString().slice(0, 10);
  const { body } = await host.post('/activities', {
    type: 'trip',
    title: 'Coast walk',
    placeId: server.placeId(city),
    start: `${day}T09:00`,
    end: `${day}T17:30`,
    capacity: 6,
    visibility: 'public',
    ...fields,
  });
  expect(body).toHaveProperty('id');
  return { host, path: `/activities/${body.id}` };
}
