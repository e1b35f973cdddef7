import { sql } from 'kysely';
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { MOST_PINS } from './grouping.js';
import { startTestServer } from '../../testing/server.js';

const GOA = 'bbox=73.5,14.8,74.4,15.9&zoom=8';
const WORLD = 'bbox=-180,-90,180,90&zoom=0';
const day = new Date(Date.now() + 7 * 86_400_000).toISOString().slice(0, 10);

let server;
let host;

async function create(place, details) {
  const { status, body } = await host.post('/activities', {
    type: 'hangout',
    title: place,
    placeId: server.placeId(place),
    start: `${day}T18:00`,
    end: `${day}T20:00`,
    capacity: 4,
    visibility: 'public',
    ...details,
  });
  assert.equal(status, 201, JSON.stringify(body));
  return body;
}

const itemsOf = async (query, client = server.guest) =>
  (await client.get(`/map?${query}`)).body.items;
const titlesOf = async (...request) => (await itemsOf(...request)).map(({ title }) => title).sort();

before(async () => {
  server = await startTestServer();
  host = await server.signUp();
  await create('Anjuna');
  await create('Palolem', { type: 'trip' });
  await create('Suva');
  await create('Apia');
  await create('Anjuna', { title: 'Unlisted', visibility: 'invite' });
  await host.post(`/activities/${(await create('Anjuna', { title: 'Off' })).id}/cancel`);
});
after(() => server.close());

test('the pins in a box are the activities that its list shows', async () => {
  const listed = (await server.guest.get(`/activities?${GOA}`)).body.items;
  assert.deepEqual(await titlesOf(GOA), ['Anjuna', 'Palolem']);
  assert.deepEqual(
    new Set(await itemsOf(GOA)),
    new Set(
      listed.map(({ id, type, title, place: { lat, lng, name } }) => {
        return { lat, lng, count: 1, id, kind: type, title, placeName: name };
      })
    )
  );
});

test('kinds and dates filter the pins', async () => {
  assert.deepEqual(await titlesOf(`${GOA}&kinds=trip,event`), ['Palolem']);
  assert.deepEqual(await titlesOf(`${GOA}&from=${day}&to=${day}`), ['Anjuna', 'Palolem']);
  assert.deepEqual(await titlesOf(`${GOA}&to=2020-01-01`), []);
});

test('a box may cross 180°', async () => {
  assert.deepEqual(await titlesOf('bbox=170,-25,-165,-10&zoom=3'), ['Apia', 'Suva']);
});

test('a blocked host has no pins', async () => {
  const viewer = await server.signUp();
  await viewer.put(`/users/${host.user.id}/block`);
  assert.deepEqual(await titlesOf(WORLD, viewer), []);
});

test('a bad query is refused by the name of its field', async () => {
  const queries = {
    bbox: 'zoom=3',
    zoom: 'bbox=0,0,1,1&zoom=near',
    kinds: `${GOA}&kinds=party`,
  };
  for (const [field, query] of Object.entries(queries)) {
    const { status, body } = await server.guest.get(`/map?${query}`);
    assert.equal(status, 400);
    assert.deepEqual(Object.keys(body.error.fields), [field]);
  }
});

test('a crowded view is grouped, and its counts add up', async () => {
  await sql`insert into activities
    select (jsonb_populate_record(a, jsonb_build_object('id', gen_random_uuid()))).*
    from activities a, generate_series(1, ${MOST_PINS}::int) where a.title = 'Anjuna'`.execute(
    server.ctx.db
  );
  const items = await itemsOf(WORLD);
  assert.deepEqual(items.map(({ count }) => count).sort(), [1, 1, MOST_PINS + 2]);
  const group = items.find(({ count }) => count > 1);
  assert.deepEqual([group.placeName, group.spansPlaces, group.id], ['Anjuna', true, undefined]);
  const { id } = items.find(({ title }) => title === 'Suva');
  assert.equal((await server.guest.get(`/activities/${id}`)).body.title, 'Suva');
});
