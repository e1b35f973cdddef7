import { sql } from 'kysely';
import * as z from 'zod';

import { invalid } from './errors.js';
import { LIMITS } from '../../core/limits.js';
import { id, wholeNumber } from '../../core/schemas/fields.js';

export const pageQuery = z.object({
  cursor: z.string().max(200).optional(),
  limit: wholeNumber('limit', 1, LIMITS.maxPageSize).default(LIMITS.pageSize),
});

export const listOf = (item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

const cursorParts = z.tuple([z.iso.datetime().regex(/^2/), id]);

function readCursor(cursor) {
  const parts = cursorParts.safeParse(Buffer.from(cursor, 'base64url').toString().split(' '));
  if (!parts.success) throw invalid({ cursor: 'This cursor did not come from this list' });
  return parts.data;
}

/**
 * Pages by a time column and the id. Put `after` in the WHERE and `orderAndLimit` last, then hand
 * the rows to `finish`. `time` is the column's field name, such as `startsAt`.
 */
export function keyset({ cursor, limit }, { alias, time, descending = false }) {
  const columns = [sql.ref(`${alias}.${time}`), sql.ref(`${alias}.id`)];
  const [beyond, direction] = descending ? [sql`<`, sql`desc`] : [sql`>`, sql`asc`];
  const order = sql.join(columns.map((column) => sql`${column} ${direction}`));
  return {
    after: cursor
      ? sql`(${sql.join(columns)}) ${beyond} (${sql.join(readCursor(cursor))})`
      : sql`true`,
    orderAndLimit: sql`order by ${order} limit ${sql.lit(limit + 1)}`,
    finish(rows, present) {
      const last = rows.length > limit && rows[limit - 1];
      const key = last && `${last[time].toISOString()} ${last.id}`;
      return {
        items: rows.slice(0, limit).map(present),
        nextCursor: key ? Buffer.from(key).toString('base64url') : null,
      };
    },
  };
}
