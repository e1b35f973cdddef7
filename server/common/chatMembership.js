// Chat access follows membership: features call these in the transaction that changes it.

export async function openChat(tx, { kind, refId, title }) {
  const chat = await tx.db
    .insertInto('chats')
    .values({ kind, refId, title, lastMessageAt: tx.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return chat.id;
}

export const addChatMember = (tx, chatId, userId) =>
  tx.db.insertInto('chatMembers').values({ chatId, userId, joinedAt: tx.now }).execute();

export const removeChatMember = (tx, chatId, userId) =>
  tx.db
    .deleteFrom('chatMembers')
    .where((where) => where.and({ chatId, userId }))
    .execute();

export const makeChatReadOnly = (tx, chatId, readOnlyReason) =>
  tx.db.updateTable('chats').set({ readOnlyReason }).where('id', '=', chatId).execute();
