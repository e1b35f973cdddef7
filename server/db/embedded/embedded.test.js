import { sql } from 'kysely';
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { after, before, test } from 'node:test';

import { EMBEDDED_MAJOR, openEmbedded } from './index.js';
import { lockFolder } from './lock.js';
import { startPglite } from './pglite.js';
import { runUpkeep } from './upkeep.js';
import { createTestDatabase } from '../../testing/database.js';
import { removeDir, temporaryDir } from '../../testing/process.js';

const root = temporaryDir();
// Too long for a socket's address, as deep home folders are.
const dataDir = path.join(root, 'a'.repeat(120));
const folder = path.join(dataDir, 'database');
const one = async (db, query) => (await query.execute(db)).rows[0];

before(async () => {
  const { db, close } = await openEmbedded({ dataDir });
  await sql`create table notes (n int)`.execute(db);
  await close();
});
after(() => removeDir(root));

test('a commit is synced to the disk before it returns, and a read syncs nothing', async (t) => {
  const engine = await startPglite({ folder });
  const fsync = t.mock.method(fs, 'fsyncSync');
  await engine.query('insert into notes values (1)');
  const synced = fsync.mock.calls.map((call) => fs.fstatSync(call.arguments[0]).ino);
  const logFiles = fs.readdirSync(path.join(folder, 'pg_wal'));
  assert.ok(logFiles.some((name) => synced.includes(fs.statSync(`${folder}/pg_wal/${name}`).ino)));

  fsync.mock.resetCalls();
  await engine.query('select 1');
  assert.equal(fsync.mock.callCount(), 0);
  await engine.close();
});

test('a held folder is refused, unless it is shared through its holder', async () => {
  const holder = await openEmbedded({ dataDir });
  await assert.rejects(openEmbedded({ dataDir }), /Another Travel Buddy process is using/);

  const guest = await openEmbedded({ dataDir, share: true });
  const large = 'é'.repeat(400_000);
  await sql`insert into notes values (length(${large}))`.execute(guest.db);
  assert.deepEqual(await one(holder.db, sql`select max(n) as n from notes`), { n: 400_000 });
  await guest.close();
  await holder.close();
});

test('of contenders that start together, two never win', async () => {
  for (let round = 0; round < 20; round += 1) {
    const locks = await Promise.all([1, 2, 3].map(() => lockFolder(path.join(root, 'race'))));
    const winners = locks.filter((lock) => !lock.holder);
    assert.ok(winners.length <= 1);
    winners.forEach((lock) => lock.release());
  }
  const { release } = await lockFolder(path.join(root, 'race'));
  release();
});

test('a folder of another PostgreSQL release is refused with the way to upgrade', async () => {
  assert.equal(Number(fs.readFileSync(path.join(folder, 'PG_VERSION'), 'utf8')), EMBEDDED_MAJOR);
  const old = path.join(root, 'old');
  fs.mkdirSync(path.join(old, 'database'), { recursive: true });
  fs.writeFileSync(path.join(old, 'database', 'PG_VERSION'), '16\n');
  await assert.rejects(openEmbedded({ dataDir: old }), /PostgreSQL 16.*travel-buddy backup/);
});

test('upkeep analyzes what grew and frees what was deleted', async () => {
  const { db, close } = await openEmbedded({ dataDir });
  const stats = sql`select reltuples::int as rows, pg_relation_size(oid) as bytes
    from pg_class where relname = 'churn'`;
  await sql`create table churn as select generate_series(1, 1000) as n`.execute(db);
  await runUpkeep(db);
  assert.equal((await one(db, stats)).rows, 1000);

  await sql`delete from churn`.execute(db);
  await runUpkeep(db);
  assert.deepEqual(await one(db, stats), { rows: 0, bytes: 0 });
  await close();
});

test('a query on the pool inside a transaction fails with its cause instead of hanging', async () => {
  const { db, close } = await createTestDatabase({ idleTransactionMs: 200 });
  await sql`create table stray (n int)`.execute(db);
  const mistake = db.transaction().execute(async (trx) => {
    await sql`insert into stray values (1)`.execute(trx);
    await sql`select 1`.execute(db);
    await sql`insert into stray values (2)`.execute(trx);
  });
  await assert.rejects(mistake, /sat idle/);
  assert.deepEqual(await one(db, sql`select count(*) from stray`), { count: 0 });
  await close();
});
