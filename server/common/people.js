import { sql } from 'kysely';
import * as z from 'zod';

export const personSummary = z.object({
  id: z.string(),
  name: z.string(),
  photoUrl: z.string().nullable(),
  verified: z.boolean(),
});

/** The `personSummary` of the user whose id is in `column`. */
export const personJson = (column) => sql`(
  select json_build_object('id', p.id, 'name', p.name, 'photoUrl', p.photo_url, 'verified', p.verified)
  from users p where p.id = ${sql.ref(column)})`;
