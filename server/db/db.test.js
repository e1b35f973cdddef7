import { sql } from 'kysely';
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { PREPARED_PER_CONNECTION } from './connect.js';
import { appliedMigrations, migrate, readMigrations } from './migrate.js';
import { createTestDatabase } from '../testing/database.js';

let db, close;
before(async () => ({ db, close } = await createTestDatabase()));
after(() => close());
const one = async (query, on = db) => (await query.execute(on)).rows[0];

test('values and names come back the same on both engines', async () => {
  const row = await one(sql`select ${'2027-03-05'}::date as first_day, 5::int8 as row_count,
    20.50::numeric(6, 2) as price, '{"home_city": 1}'::jsonb as payload,
    array['2027-03-05'::date] as days, array[0, 7]::int8[] as counts,
    '2027-03-05 19:00+01'::timestamptz::text as moment, current_setting('jit') as jit`);
  assert.deepEqual(row, {
    firstDay: '2027-03-05',
    rowCount: 5,
    price: '20.50',
    payload: { home_city: 1 },
    days: ['2027-03-05'],
    counts: [0, 7],
    moment: '2027-03-05 18:00:00+00',
    jit: 'off',
  });
});

test('nobody sees a transaction that fails, and its errors spoil no other query', async () => {
  await sql`create table tally (n int)`.execute(db);
  const attempts = Array.from({ length: 60 }, (_, n) => [
    db.transaction().execute(async (trx) => {
      await trx.insertInto('tally').values({ n }).execute();
      await sql`select 1 / ${n % 2}::int`.execute(trx);
    }),
    one(sql`select count(*) from tally where n % 2 = ${0}`),
  ]);
  const outcomes = await Promise.all(attempts.map((pair) => Promise.allSettled(pair)));
  outcomes.forEach(([write, read], n) => {
    assert.equal(write.status, n % 2 ? 'fulfilled' : 'rejected');
    assert.deepEqual(read.value, { count: 0 });
  });
  assert.deepEqual(await one(sql`select count(*) from tally`), { count: 30 });
});

test('statements are prepared once, and only so many are kept', async () => {
  await db.connection().execute(async (connection) => {
    for (let n = 0; n < PREPARED_PER_CONNECTION * 2; n += 1) {
      const query = sql`select ${1}::int + ${sql.lit(n)} as kept`;
      assert.deepEqual(await one(query, connection), { kept: n + 1 });
      await query.execute(connection);
    }
    const kept = sql`select count(*), min(generic_plans + custom_plans) as uses
      from pg_prepared_statements where statement like '%as kept'`;
    assert.deepEqual(await one(kept, connection), { count: PREPARED_PER_CONNECTION, uses: 2 });
  });
});

test('migrations apply once, leave nothing when they fail, and refuse older code', async () => {
  const good = { name: '998-good.sql', text: 'create table good (n int)' };
  const bad = { name: '999-bad.sql', text: 'create table bad (n int); select 1 / 0' };
  const migrations = [...readMigrations(), good];
  await Promise.all([1, 2, 3].map(() => migrate(db, { migrations })));

  await assert.rejects(migrate(db, { migrations: [...migrations, bad] }), /999-bad.sql failed/);
  assert.deepEqual(await one(sql`select to_regclass('bad') as found`), { found: null });
  assert.equal((await appliedMigrations(db)).at(-1), good.name);
  await assert.rejects(migrate(db), /newer version.*998-good/);
});
