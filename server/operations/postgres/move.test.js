import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import pg from 'pg';

import { startPostgres } from '../../testing/postgres.js';
import { runCommand } from '../../testing/process.js';
import { createBelongings, createScope, hangout } from '../fixtures.js';

/** A database whose owner has no other privilege, as an operator would make it. */
async function ordinaryDatabase(adminUrl) {
  const admin = new pg.Client(adminUrl);
  await admin.connect();
  await admin.query('create role travel login');
  await admin.query('create database travel owner travel');
  await admin.end();
  return `postgres://travel@${new URL(adminUrl).host}/travel`;
}

test('a backup moves from the embedded engine to PostgreSQL, and back', async (t) => {
  const scope = createScope(t);
  const postgres = await startPostgres();
  scope.onEnd(postgres.stop);
  let settings = { DATA_DIR: scope.dir() };
  const first = await scope.server(settings);
  const { user, readFrom } = await createBelongings(first);
  const expected = await readFrom(first);

  const onPostgres = { DATA_DIR: scope.dir(), DATABASE_URL: await ordinaryDatabase(postgres.url) };
  for (const next of [onPostgres, { DATA_DIR: scope.dir() }]) {
    const file = path.join(scope.dir(), 'backup.tar.gz');
    assert.match((await runCommand(['backup', file], settings)).output, /^Saved/);
    assert.match((await runCommand(['restore', file], next)).output, /^Restored/);
    const server = await scope.server(next);
    assert.deepEqual(await readFrom(server), expected);
    await server.post('/activities', user, hangout(user));
    settings = next;
  }
});
