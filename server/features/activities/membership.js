import { sql } from 'kysely';

import { findActivity, readActivity } from './queries.js';
import { addChatMember, makeChatReadOnly, removeChatMember } from '../../common/chatMembership.js';
import { forbidden, notFound, refused } from '../../common/errors.js';
import { firstRow, transact } from '../../common/transactions.js';
import { personVisible } from '../../common/visibility.js';

const CLOSED = {
  cancelled: 'This activity was cancelled',
  ended: 'This activity has ended',
  full: 'This activity is full',
};

function refuseWhen({ status }, statuses) {
  if (statuses.includes(status)) throw refused(status, CLOSED[status]);
}

function requireHost(tx, activity) {
  if (activity.hostId !== tx.viewer.id) throw forbidden('Only the host can do this');
}

const setState = (tx, activityId, userId, state) =>
  sql`insert into memberships (activity_id, user_id, state, created_at)
    values (${activityId}, ${userId}, ${state}, ${tx.now})
    on conflict (activity_id, user_id) do update set state = excluded.state`.execute(tx.db);

const countMembers = (tx, id, change) =>
  sql`update activities set member_count = member_count + ${change} where id = ${id}`.execute(
    tx.db
  );

export async function seat(tx, activity, userId) {
  await setState(tx, activity.id, userId, 'member');
  await countMembers(tx, activity.id, 1);
  await addChatMember(tx, activity.chatId, userId);
}

/** Runs `change` with the activity locked, so that the last seat is given once. */
async function withActivity(ctx, id, change) {
  await transact(ctx, async (tx) => {
    const locked = await firstRow(
      tx,
      sql`select chat_id from activities where id = ${id} for update`
    );
    await change(tx, { ...(await findActivity(tx, id)), ...locked });
  });
}

const thenRead = (change) => async (ctx, params) => {
  await withActivity(ctx, params.id, (tx, activity) => change(tx, activity, params));
  return readActivity(ctx, params.id);
};

export const joinActivity = thenRead(async (tx, activity) => {
  if (activity.hostId === tx.viewer.id) throw refused('own_activity', 'You host this activity');
  if (activity.membership === 'member') return;
  refuseWhen(activity, ['cancelled', 'ended', 'full']);
  if (activity.membership === 'declined')
    throw refused('declined', 'The host declined your request');
  if (activity.visibility === 'public') await seat(tx, activity, tx.viewer.id);
  else await setState(tx, activity.id, tx.viewer.id, 'requested');
});

export const leaveActivity = thenRead(async (tx, activity) => {
  if (activity.hostId === tx.viewer.id)
    throw refused('own_activity', 'A host can cancel, not leave');
  if (!['member', 'requested'].includes(activity.membership)) return;
  refuseWhen(activity, ['ended']);
  await setState(tx, activity.id, tx.viewer.id, 'left');
  if (activity.membership === 'requested') return;
  await countMembers(tx, activity.id, -1);
  await removeChatMember(tx, activity.chatId, tx.viewer.id);
});

export const cancelActivity = thenRead(async (tx, activity) => {
  requireHost(tx, activity);
  refuseWhen(activity, ['ended']);
  await sql`update activities set cancelled = true where id = ${activity.id}`.execute(tx.db);
  await makeChatReadOnly(tx, activity.chatId, CLOSED.cancelled);
});

async function requireRequest(tx, activity, userId) {
  requireHost(tx, activity);
  const request = await firstRow(
    tx,
    sql`select from memberships m where activity_id = ${activity.id} and user_id = ${userId}
      and state = 'requested' and ${personVisible(tx.viewer, 'm.user_id')}`
  );
  if (!request) throw notFound('request');
}

export const approveRequest = thenRead(async (tx, activity, { userId }) => {
  await requireRequest(tx, activity, userId);
  refuseWhen(activity, ['cancelled', 'ended', 'full']);
  await seat(tx, activity, userId);
});

export const declineRequest = thenRead(async (tx, activity, { userId }) => {
  await requireRequest(tx, activity, userId);
  await setState(tx, activity.id, userId, 'declined');
});
