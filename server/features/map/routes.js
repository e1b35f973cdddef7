import * as z from 'zod';

import { readMap } from './queries.js';
import { ACTIVITY_TYPES } from '../../../core/schemas/activity.js';
import { plainDate } from '../../../core/schemas/fields.js';
import { areaQuery } from '../../common/area.js';
import { listOf } from '../../common/paging.js';

const CLOSEST_ZOOM = 24;
const ZOOM_MESSAGE = `zoom must be from 0 to ${CLOSEST_ZOOM}`;
const KINDS_MESSAGE = `kinds must be a comma list of ${ACTIVITY_TYPES.join(', ')}`;

const mapQuery = z.object({
  bbox: areaQuery.bbox.unwrap(),
  zoom: z
    .string(ZOOM_MESSAGE)
    .trim()
    .min(1, ZOOM_MESSAGE)
    .transform(Number)
    .pipe(z.number(ZOOM_MESSAGE).min(0, ZOOM_MESSAGE).max(CLOSEST_ZOOM, ZOOM_MESSAGE)),
  kinds: z
    .string(KINDS_MESSAGE)
    .max(100, KINDS_MESSAGE)
    .transform((value) => value.split(',').map((kind) => kind.trim()))
    .refine((kinds) => kinds.every((kind) => ACTIVITY_TYPES.includes(kind)), KINDS_MESSAGE)
    .prefault(ACTIVITY_TYPES.join()),
  from: plainDate.optional(),
  to: plainDate.optional(),
});

const mapItem = z.object({
  lat: z.number(),
  lng: z.number(),
  count: z.number(),
  placeName: z.string().optional(),
  kind: z.enum(ACTIVITY_TYPES).optional(),
  id: z.string().optional(),
  title: z.string().optional(),
  bbox: z.array(z.number()).optional(),
  spansPlaces: z.boolean().optional(),
});

export const mapRoutes = [
  {
    route: 'GET /map',
    summary: 'Pins for the public activities in a box, or counted groups when there are over 500',
    access: 'public',
    query: mapQuery,
    response: listOf(mapItem),
    handler: async (ctx, { query }) => ({ items: await readMap(ctx, query), nextCursor: null }),
  },
];
