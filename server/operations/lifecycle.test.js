import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { createScope, eventually, hangout, keepWriting, missingOf, signUp } from './fixtures.js';
import { freePort, runCommand } from '../testing/process.js';

async function assertRefused(settings, message) {
  const { code, output } = await runCommand(['serve'], settings);
  assert.equal(code, 1);
  assert.match(output, message);
  assert.doesNotMatch(output, /^\s+at /m);
}

test('what stops a start is said in a sentence, and the running server is unharmed', async (t) => {
  const scope = createScope(t);
  const DATA_DIR = scope.dir();
  const server = await scope.server({ DATA_DIR });
  const nowhere = `postgres://travel:hunter2@127.0.0.1:${await freePort()}/travel`;

  await assertRefused({ DATA_DIR, PORT: 'eighty' }, /^PORT must be a whole number/);
  await assertRefused({ DATA_DIR, PORT: '0' }, /^Another Travel Buddy process is using/);
  await assertRefused({ DATA_DIR, DATABASE_URL: nowhere }, /^Cannot use the database(?!.*hunter2)/);
  await assertRefused(
    { DATA_DIR: scope.dir(), PORT: new URL(server.url).port },
    /^Port \d+ is in use/m
  );

  await signUp(server);
  assert.equal(await server.stop('SIGTERM'), 0);
  assert.deepEqual(fs.readdirSync(path.join(DATA_DIR, 'lock')), []);
});

test('nothing acknowledged is lost to kill -9, and a repeated create stays one', async (t) => {
  const scope = createScope(t);
  const DATA_DIR = scope.dir();
  let server = await scope.server({ DATA_DIR });
  const user = await signUp(server);
  const once = hangout(user, { clientId: randomUUID() });
  const first = await server.post('/activities', user, once);

  for (let crash = 0; crash < 3; crash += 1) {
    const writer = keepWriting(server, user);
    await writer.more(20);
    await server.stop('SIGKILL');
    await writer.stop();
    server = await scope.server({ DATA_DIR });
    assert.deepEqual(await missingOf(server, writer.acknowledged), []);
  }
  assert.equal((await server.post('/activities', user, once)).id, first.id);
});

test('a full disk gives errors, and with room again the server carries on whole', async (t) => {
  const scope = createScope(t);
  const DATA_DIR = scope.dir();
  const DISK_FULL = path.join(scope.dir(), 'full');
  const NODE_OPTIONS = `--require "${path.join(import.meta.dirname, 'fullDisk.cjs')}"`;
  const server = await scope.server({ DATA_DIR, DISK_FULL, NODE_OPTIONS });
  const user = await signUp(server);
  const writer = keepWriting(server, user);
  scope.onEnd(writer.stop);
  await writer.more();

  fs.writeFileSync(DISK_FULL, '');
  await assert.rejects(server.post('/activities', user, hangout(user)), (e) => e.status >= 500);
  await eventually(() => /No space left/i.test(server.output()));
  fs.rmSync(DISK_FULL);
  await writer.more();
  await writer.stop();

  await server.stop('SIGKILL');
  assert.deepEqual(await missingOf(await scope.server({ DATA_DIR }), writer.acknowledged), []);
});
