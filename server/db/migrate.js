import { sql } from 'kysely';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { Refusal } from './refusal.js';

const MIGRATIONS_DIR = path.join(import.meta.dirname, 'migrations');
const MIGRATION_LOCK = 7_420_001;

export function readMigrations(dir = MIGRATIONS_DIR) {
  return (existsSync(dir) ? readdirSync(dir) : [])
    .filter((name) => name.endsWith('.sql'))
    .sort()
    .map((name) => ({ name, text: readFileSync(path.join(dir, name), 'utf8') }));
}

export async function appliedMigrations(db) {
  const rows = await db.selectFrom('migrations').select('name').orderBy('name').execute();
  return rows.map((row) => row.name);
}

export function refuseNewer(subject, applied, migrations) {
  const unknown = applied.filter((name) => !migrations.some((known) => known.name === name));
  if (unknown.length > 0) {
    throw new Refusal(
      `${subject} was written by a newer version of Travel Buddy (it has ${unknown.join(', ')}). ` +
        'Install that version or a later one.'
    );
  }
}

export async function lockMigrations(trx) {
  await sql`set local statement_timeout = 0`.execute(trx);
  await sql`select pg_advisory_xact_lock(${sql.lit(MIGRATION_LOCK)})`.execute(trx);
  await sql`create table if not exists migrations (
    name text primary key, applied_at timestamptz not null default now())`.execute(trx);
}

export async function applyMigration(trx, { name, text }) {
  await sql
    .raw(text)
    .execute(trx)
    .catch((cause) => {
      throw new Error(`Migration ${name} failed: ${cause.message}`, { cause });
    });
  await trx.insertInto('migrations').values({ name }).execute();
}

/** Applies what is missing, each in its own transaction. Nodes that start together take turns. */
export async function migrate(db, { migrations = readMigrations(), log } = {}) {
  const applyNext = async (trx) => {
    await lockMigrations(trx);
    const applied = await appliedMigrations(trx);
    refuseNewer('The database', applied, migrations);
    const next = migrations.find(({ name }) => !applied.includes(name));
    if (next) await applyMigration(trx, next);
    return next;
  };
  for (let done; (done = await db.transaction().execute(applyNext));) {
    log?.debug({ migration: done.name }, 'migrated');
  }
}
