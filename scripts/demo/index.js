import { Temporal } from 'temporal-polyfill';

import { DESTINATIONS } from './destinations.js';
import { ideasFor } from './ideas.js';
import { PEOPLE } from './people.js';
import { INTERESTS, TRAVEL_STYLES } from '../../core/interests.js';
import { buildApp } from '../../server/app.js';
import { injectClient } from '../../server/testing/injectClient.js';

const PASSWORD = 'sample-password';
const DAYS_AHEAD = 14;

/** Park–Miller, so that every run makes the same world. */
function seededDice(seed) {
  let state = seed;
  const below = (bound) => (state = (state * 48271) % 2147483647) % bound;
  const some = (items, count) => {
    const left = [...items];
    return Array.from({ length: count }, () => left.splice(below(left.length), 1)[0]);
  };
  return { below, some };
}

async function accepted(request) {
  const { status, body } = await request;
  if (status >= 400) throw new Error(`Sample data was refused: ${JSON.stringify(body.error)}`);
  return body;
}

async function findPlace(guest, query) {
  const { items } = await accepted(guest.get(`/places?q=${encodeURIComponent(query)}&limit=1`));
  if (items.length === 0) throw new Error(`The place list has no "${query}".`);
  return items[0];
}

async function addPerson(app, dice, { name, bio }, home) {
  const [firstName] = name.toLowerCase().split(' ');
  const email = `${firstName.normalize('NFD').replace(/[^a-z]/g, '')}@example.com`;
  const { token } = await accepted(
    injectClient(app).post('/auth/register', { email, password: PASSWORD })
  );
  const client = injectClient(app, token);
  await accepted(
    client.patch('/me', {
      name,
      bio,
      homeCityId: home.id,
      interests: dice.some(INTERESTS, 3 + dice.below(4)).map(({ id }) => id),
      travelStyle: dice.some(Object.keys(TRAVEL_STYLES), 1)[0],
    })
  );
  return { client, signIn: { email, password: PASSWORD, note: `${name}, hosts in ${home.name}` } };
}

async function addActivity(dice, { hour, hours, ...idea }, place, [host, ...others]) {
  const start = Temporal.Now.plainDateISO(place.timeZone)
    .add({ days: 1 + dice.below(DAYS_AHEAD) })
    .toPlainDateTime({ hour });
  const wallTime = (time) => time.toString({ smallestUnit: 'minute' });
  const { id } = await accepted(
    host.client.post('/activities', {
      ...idea,
      placeId: place.id,
      start: wallTime(start),
      end: wallTime(start.add({ hours })),
      visibility: 'public',
    })
  );
  for (const { client } of dice.some(others, dice.below(Math.min(idea.capacity, 6)))) {
    await accepted(client.post(`/activities/${id}/join`));
  }
}

/** Makes the sample world through the real API. Gives a few `{ email, password, note }`. */
export async function fillSampleWorld({ config, db, places }) {
  const app = await buildApp({
    config: { ...config, rateLimitScale: 1000 },
    db,
    places,
    clock: { now: () => new Date() },
  });
  const dice = seededDice(2027);
  try {
    const towns = [];
    for (const [index, destination] of DESTINATIONS.entries()) {
      const place = await findPlace(injectClient(app), destination.query);
      towns.push({ destination, place, local: await addPerson(app, dice, PEOPLE[index], place) });
    }
    const people = towns.map(({ local }) => local);
    for (const { destination, place, local } of towns) {
      const visitors = people.filter((person) => person !== local);
      const [first, ...rest] = dice.some(ideasFor(destination), 3 + dice.below(3));
      await addActivity(dice, first, place, [local, ...visitors]);
      for (const idea of rest) await addActivity(dice, idea, place, dice.some(people, 6));
    }
    return people.slice(0, 3).map(({ signIn }) => signIn);
  } finally {
    await app.close();
  }
}
