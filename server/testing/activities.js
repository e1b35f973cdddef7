import assert from 'node:assert/strict';

export const HOUR = 3_600_000;
export const DAY = 24 * HOUR;

/** A valid hangout in Lisbon, `days` after the test clock's today. */
export async function activityBody(server, { days = 3, ...changes } = {}) {
  const date = new Date(Number(server.clock.now()) + days * DAY).toISOString().slice(0, 10);
  return {
    type: 'hangout',
    title: 'Sunset drinks',
    description: 'Everyone is welcome.',
    placeId: changes.placeId ?? (await server.placeId('Lisbon')),
    start: `${date}T19:00`,
    end: `${date}T21:00`,
    capacity: 4,
    visibility: 'public',
    ...changes,
  };
}

export async function createActivity(server, host, changes) {
  const { status, body } = await host.post('/activities', await activityBody(server, changes));
  assert.ok(status < 300, JSON.stringify(body));
  return body;
}

/** The ids on every page of a list, in order. */
export async function listedIds(client, path, params = {}) {
  const { status, body } = await client.get(`${path}?${new URLSearchParams(params)}`);
  assert.equal(status, 200, JSON.stringify(body));
  const ids = body.items.map(({ id }) => id);
  if (!body.nextCursor) return ids;
  return [...ids, ...(await listedIds(client, path, { ...params, cursor: body.nextCursor }))];
}

export const isListed = async (client, { id }) =>
  (await listedIds(client, '/activities')).includes(id);
