import { LIMITS } from '../../../core/limits.js';
import { optionalText } from '../../../core/schemas/fields.js';
import { positionQuery } from '../../common/area.js';
import { listOf, pageQuery } from '../../common/paging.js';
import { placeSchema } from '../../common/places.js';

export const placeRoutes = [
  {
    route: 'GET /places',
    summary: 'Search places, best first. Without q, popular destinations',
    access: 'public',
    query: pageQuery
      .pick({ limit: true })
      .extend({ q: optionalText('Search', LIMITS.searchLength).default(''), ...positionQuery }),
    response: listOf(placeSchema),
    handler({ places }, { query: { q, limit, lat, lng } }) {
      const near = lat === undefined || lng === undefined ? undefined : { lat, lng };
      const items = q ? places.search(q, { limit, near }) : places.popular(limit);
      return { items, nextCursor: null };
    },
  },
];
