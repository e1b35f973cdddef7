import { sql } from 'kysely';

const EVERY_MS = 60_000;

/** What PostgreSQL's background processes would do: the embedded engine has none. */
export async function runUpkeep(db) {
  await sql`select pg_stat_force_next_flush()`.execute(db);
  const { rows } = await sql`
    select s.relid::regclass::text as name
    from pg_stat_all_tables s join pg_class c on c.oid = s.relid
    where s.schemaname in ('public', 'pg_catalog') and (
      s.n_dead_tup + s.n_mod_since_analyze > 50 + 0.1 * greatest(c.reltuples, 0)
      -- The counters above restart after a crash; the size on disk does not.
      or pg_relation_size(c.oid) / 8192 > 10 + 1.2 * c.relpages
      or age(c.relfrozenxid) > 150000000)`.execute(db);
  for (const { name } of rows) await sql`vacuum (analyze) ${sql.raw(name)}`.execute(db);
  await sql`checkpoint`.execute(db);
}

/** Gives a function that ends the schedule. */
export function scheduleUpkeep(db, log) {
  let running = Promise.resolve();
  const timer = setInterval(() => {
    running = running
      .then(() => runUpkeep(db))
      .catch((err) => log?.error({ err }, 'database upkeep failed'));
  }, EVERY_MS).unref();
  return () => {
    clearInterval(timer);
    return running;
  };
}
