// A dump is a manifest and one file per table, a row to a line in PostgreSQL's own text form.
// That form is the same in every release, so a dump moves between both engines.
import { sql } from 'kysely';
import fs from 'node:fs/promises';
import path from 'node:path';

import { listSequences, listTables } from './catalog.js';
import { appliedMigrations } from '../migrate.js';

export const FORMAT = 1;
export const BATCH_ROWS = 2_000;
export const manifestFile = (dir) => path.join(dir, 'manifest.json');
export const tableFile = (dir, name) => path.join(dir, `${name}.jsonl`);

const cursorOf = (table) => sql.id(`dump_${process.pid}_${table.name}`);

/** Held cursors outlive the transaction, so the embedded engine serves again while we read them. */
async function takeSnapshot(trx) {
  await sql`set local statement_timeout = 0`.execute(trx);
  const tables = await listTables(trx);
  for (const table of tables) {
    await sql`declare ${cursorOf(table)} no scroll cursor with hold for
      select (t.*)::text as line from ${sql.id(table.name)} t`.execute(trx);
  }
  return { migrations: await appliedMigrations(trx), sequences: await listSequences(trx), tables };
}

async function writeTable(connection, table, dir) {
  const file = tableFile(dir, table.name);
  const fetchBatch = sql`fetch ${sql.lit(BATCH_ROWS)} from ${cursorOf(table)}`;
  await fs.writeFile(file, '');
  let count = 0;
  for (let rows; (rows = (await fetchBatch.execute(connection)).rows).length > 0;) {
    await fs.appendFile(file, rows.map(({ line }) => `${JSON.stringify(line)}\n`).join(''));
    count += rows.length;
  }
  return count;
}

/** Writes the database as it is at one instant into `dir`. Gives the manifest. */
export function dumpDatabase(db, dir) {
  return db.connection().execute(async (connection) => {
    const snapshot = await connection
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute(takeSnapshot);
    try {
      await fs.mkdir(dir, { recursive: true });
      for (const table of snapshot.tables) table.rows = await writeTable(connection, table, dir);
    } finally {
      for (const table of snapshot.tables) await sql`close ${cursorOf(table)}`.execute(connection);
    }
    const manifest = { format: FORMAT, createdAt: new Date().toISOString(), ...snapshot };
    await fs.writeFile(manifestFile(dir), JSON.stringify(manifest, null, 2));
    return manifest;
  });
}
