import { sql } from 'kysely';

import { connect } from './connect.js';
import { Refusal } from './refusal.js';

const OLDEST_MAJOR = 15;

/** Connects to the operator's own PostgreSQL server. */
export async function openPostgres({ databaseUrl, log, session }) {
  const db = connect({
    connectionString: databaseUrl,
    max: 10,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    application_name: 'travel-buddy',
    session: { statement_timeout: '30s', idle_in_transaction_session_timeout: '60s', ...session },
    log,
  });
  try {
    const { rows } = await sql`
      select current_setting('server_version_num')::int / 10000 as major`.execute(db);
    if (rows[0].major < OLDEST_MAJOR) {
      throw new Error(`it runs PostgreSQL ${rows[0].major}; ${OLDEST_MAJOR} or later is needed`);
    }
  } catch (cause) {
    await db.destroy();
    const reason = cause.message || cause.code;
    throw new Refusal(`Cannot use the database in DATABASE_URL: ${reason}.`, { cause });
  }
  return { db, engine: 'postgres', close: () => db.destroy() };
}
