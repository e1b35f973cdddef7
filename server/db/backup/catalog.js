import { sql } from 'kysely';

const inSchema = (column) => sql`${sql.raw(column)} = current_schema()::regnamespace`;

/** Every table of data, with its `columns` in order and those of them that are `writable`. */
export async function listTables(db) {
  const { rows } = await sql`
    select c.relname::text as name,
      array_agg(a.attname::text order by a.attnum) as columns,
      array_agg(a.attname::text order by a.attnum) filter (where a.attgenerated = '') as writable
    from pg_class c
    join pg_attribute a on a.attrelid = c.oid and a.attnum > 0 and not a.attisdropped
    where ${inSchema('c.relnamespace')} and c.relkind = 'r' and c.relname <> 'migrations'
    group by c.relname order by c.relname`.execute(db);
  return rows;
}

export async function listSequences(db) {
  const { rows } = await sql`
    select sequencename::text as name, last_value::text as value from pg_sequences
    where schemaname = current_schema() and last_value is not null`.execute(db);
  return rows;
}

/** Runs `load` with no foreign key or trigger in its way, then checks and restores them all. */
export async function withoutConstraints(trx, load) {
  const tables = await listTables(trx);
  const { rows: keys } = await sql`
    select conrelid::regclass::text as owner, quote_ident(conname) as name,
      pg_get_constraintdef(oid) as definition
    from pg_constraint where contype = 'f' and ${inSchema('connamespace')}`.execute(trx);
  const runAll = (statements) => sql.raw(statements.join('; ')).execute(trx);
  const triggers = (verb) => tables.map(({ name }) => `alter table "${name}" ${verb} trigger user`);

  await runAll([
    ...keys.map((key) => `alter table ${key.owner} drop constraint ${key.name}`),
    ...triggers('disable'),
  ]);
  await load(tables);
  await runAll([
    ...keys.map((key) => `alter table ${key.owner} add constraint ${key.name} ${key.definition}`),
    ...triggers('enable'),
  ]);
}
