import { openEmbedded } from './embedded/index.js';
import { migrate } from './migrate.js';
import { openPostgres } from './postgres.js';

/**
 * Opens PostgreSQL at `databaseUrl`, or else the embedded engine in `dataDir`, without migrating.
 * With `share`, a folder that a running server holds is reached through that server.
 */
export const openEngine = (options) =>
  options.databaseUrl ? openPostgres(options) : openEmbedded(options);

/** Gives `{ db, engine, close }`, migrated. */
export async function openDatabase(options) {
  const database = await openEngine(options);
  try {
    await migrate(database.db, options);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
