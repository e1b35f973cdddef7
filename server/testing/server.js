import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { createTestDatabase } from './database.js';
import { injectClient } from './injectClient.js';
import { removeDir, temporaryDir } from './process.js';
import { buildApp } from '../app.js';
import { readConfig } from '../config.js';
import { loadPlaces } from '../places/index.js';

/** The real app on a fresh database, with a clock that tests can move. */
export async function startTestServer(settings = {}) {
  const DATA_DIR = temporaryDir();
  const JWT_SECRET = randomUUID();
  const config = readConfig({ DATA_DIR, JWT_SECRET, LOG_LEVEL: 'error', ...settings });
  let ahead = 0;
  const clock = { now: () => new Date(Date.now() + ahead), advance: (ms) => (ahead += ms) };
  const [database, places] = await Promise.all([createTestDatabase(), loadPlaces()]);
  const app = await buildApp({ config, db: database.db, places, clock });
  const guest = injectClient(app);
  const placeId = (query) => places.search(query, { limit: 1 })[0].id;

  async function signUp(profile = {}) {
    const login = { email: `${randomUUID()}@example.com`, password: 'a test password' };
    const { token } = (await guest.post('/auth/register', login)).body;
    const client = injectClient(app, token);
    const { status, body: user } = await client.patch('/me', {
      name: 'Test traveller',
      homeCityId: placeId('Lisbon'),
      interests: ['hiking', 'food', 'music'],
      travelStyle: 'backpacker',
      ...profile,
    });
    assert.equal(status, 200, JSON.stringify(user));
    return { ...client, ...login, token, user };
  }

  return {
    app,
    ctx: app.ctx,
    clock,
    guest,
    signUp,
    placeId,
    listen: () => app.listen({ host: '127.0.0.1', port: 0 }),
    async close() {
      app.server.closeAllConnections();
      await app.close();
      await database.close();
      removeDir(DATA_DIR);
    },
  };
}
