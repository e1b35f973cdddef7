import fc from 'fast-check';
import { sql } from 'kysely';
import assert from 'node:assert/strict';
import fs from 'node:fs';
import { after, before, test } from 'node:test';

import { dumpDatabase, tableFile } from './dump.js';
import { loadDatabase } from './load.js';
import { createTestDatabase } from '../../testing/database.js';
import { removeDir, temporaryDir } from '../../testing/process.js';
import { migrate, readMigrations } from '../migrate.js';

const samples = {
  name: '998-samples.sql',
  text: `create table samples (
      id bigint generated always as identity primary key, parent_id bigint references samples,
      body text, size int generated always as (length(body)) stored, tags text[], extra jsonb,
      ratio float8, at timestamptz default clock_timestamp());
    create table totals (n int);
    create function count_sample() returns trigger language plpgsql as
      'begin update totals set n = n + 1; return new; end';
    create trigger counted after insert on samples for each row execute function count_sample()`,
};
const later = { name: '999-later.sql', text: `alter table samples add note text default 'new'` };
const migrations = [...readMigrations(), samples];
const dir = temporaryDir();
const rowsOf = async (db) =>
  (await sql`select s::text, n from samples s, totals order by id`.execute(db)).rows;

let source, target;
before(async () => {
  [source, target] = await Promise.all([createTestDatabase(), createTestDatabase()]);
  await migrate(source.db, { migrations });
  await sql`insert into totals values (0)`.execute(source.db);
  const text = fc
    .oneof(fc.string({ unit: 'grapheme' }), fc.string(), fc.constant('a\r\n"b",\\(c)\u2028'))
    .filter((value) => !value.includes('\0'));
  const row = fc.record({
    body: fc.option(text),
    tags: fc.array(fc.option(text)),
    extra: fc.option(fc.oneof(text, fc.constant(null)).map((value) => JSON.stringify(value))),
    ratio: fc.double(),
  });
  const rows = fc.sample(row, { numRuns: 2_100, seed: 9 });
  await source.db.insertInto('samples').values(rows).execute();
  await sql`update samples set parent_id = 2100 where id = 1`.execute(source.db);
  await dumpDatabase(source.db, dir);
});
after(async () => {
  await Promise.all([source.close(), target.close()]);
  removeDir(dir);
});

test('every value comes back exactly, and counters, keys and triggers carry on', async () => {
  await loadDatabase(target.db, dir, { migrations });
  assert.deepEqual(await rowsOf(target.db), await rowsOf(source.db));

  const insert = (values) => target.db.insertInto('samples').values(values).returning('id');
  assert.deepEqual(await insert({ body: 'next' }).execute(), [{ id: 2101 }]);
  assert.equal((await rowsOf(target.db))[0].n, 2101);
  await assert.rejects(insert({ parentId: 9999 }).execute(), /foreign key/);
});

test('data is overwritten only when asked, and an older dump is migrated', async () => {
  const newer = [...migrations, later];
  await migrate(target.db, { migrations: newer });
  await assert.rejects(loadDatabase(target.db, dir, { migrations: newer }), /--replace/);
  assert.equal((await rowsOf(target.db)).length, 2101);

  await loadDatabase(target.db, dir, { migrations: newer, replace: true });
  const { rows } = await sql`select note, count(*) from samples group by note`.execute(target.db);
  assert.deepEqual(rows, [{ note: 'new', count: 2100 }]);
});

test('a newer or damaged dump changes nothing', async () => {
  const before = await rowsOf(target.db);
  await assert.rejects(loadDatabase(target.db, dir, { replace: true }), /newer version/);
  fs.writeFileSync(tableFile(dir, 'totals'), '');
  await assert.rejects(loadDatabase(target.db, dir, { migrations, replace: true }), /0 of 1 rows/);
  assert.deepEqual(await rowsOf(target.db), before);
});
