import * as z from 'zod';

import { createActivity } from './create.js';
import {
  approveRequest,
  cancelActivity,
  declineRequest,
  joinActivity,
  leaveActivity,
} from './membership.js';
import { browseActivities, listOwnActivities, readActivity } from './queries.js';
import { LIMITS } from '../../../core/limits.js';
import { ACTIVITY_TYPES, activityInput } from '../../../core/schemas/activity.js';
import { id, optionalText, plainDate, position } from '../../../core/schemas/fields.js';
import { areaQuery } from '../../common/area.js';
import { listOf, pageQuery } from '../../common/paging.js';
import { personSummary } from '../../common/people.js';
import { placeSchema } from '../../common/places.js';

const activity = z.object({
  id: z.string(),
  type: z.enum(ACTIVITY_TYPES),
  title: z.string(),
  description: z.string(),
  place: placeSchema,
  meetingPoint: position.extend({ label: z.string(), isPublic: z.boolean() }).nullable(),
  start: z.string(),
  end: z.string(),
  status: z.enum(['open', 'full', 'cancelled', 'ended']),
  visibility: z.enum(['public', 'invite']),
  capacity: z.number(),
  memberCount: z.number(),
  hostId: z.string(),
  host: personSummary,
  membership: z.string().nullable(),
  chatId: z.string().nullable(),
});
const people = z.array(personSummary).optional();
const detail = activity.extend({ members: people, requests: people });

const action = (path, summary, service, params = { id }) => ({
  route: `POST /activities/:id/${path}`,
  summary,
  access: 'user',
  params: z.object(params),
  response: detail,
  handler: (ctx, input) => service(ctx, input.params),
});

export const activityRoutes = [
  {
    route: 'GET /activities',
    summary: 'Public activities that are not over, soonest first',
    access: 'public',
    query: pageQuery.extend({
      ...areaQuery,
      type: z.enum(ACTIVITY_TYPES).optional(),
      q: optionalText('Search', LIMITS.searchLength).optional(),
      sort: z.enum(['soonest'], 'sort must be soonest').optional(),
      from: plainDate.optional(),
      to: plainDate.optional(),
    }),
    response: listOf(activity),
    handler: (ctx, { query }) => browseActivities(ctx, query),
  },
  {
    route: 'GET /me/activities',
    summary: 'What you host, joined or asked to join, latest first',
    access: 'account',
    query: pageQuery,
    response: listOf(activity),
    handler: (ctx, { query }) => listOwnActivities(ctx, query),
  },
  {
    route: 'POST /activities',
    summary: 'Create a trip, event or hangout. Times are wall time at the place',
    access: 'user',
    rate: 'create',
    body: activityInput,
    status: 201,
    response: detail,
    handler: (ctx, { body }) => createActivity(ctx, body),
  },
  {
    route: 'GET /activities/:id',
    summary: 'One activity',
    access: 'public',
    params: z.object({ id }),
    response: detail,
    handler: (ctx, { params }) => readActivity(ctx, params.id),
  },
  action('join', 'Join a public activity, or ask to join an invite-only one', joinActivity),
  action('leave', 'Leave, or withdraw a request', leaveActivity),
  action('cancel', 'Cancel what you host', cancelActivity),
  action('requests/:userId/approve', 'Let a person in', approveRequest, { id, userId: id }),
  action('requests/:userId/decline', 'Decline a request', declineRequest, { id, userId: id }),
];
