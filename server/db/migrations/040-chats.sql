create table chats (
  id uuid primary key default gen_random_uuid(),
  kind text not null check (kind in ('activity', 'stay', 'bucket', 'circle', 'direct')),
  ref_id uuid,
  -- The two people of a direct chat, as "smaller id:larger id".
  pair_key text unique,
  title text not null default '',
  last_seq integer not null default 0,
  last_message_at timestamptz not null,
  read_only_reason text
);

create table chat_members (
  chat_id uuid not null references chats on delete cascade,
  user_id uuid not null references users,
  -- The member sees only messages after this one.
  after_seq integer not null default 0,
  last_read_seq integer not null default 0,
  muted boolean not null default false,
  joined_at timestamptz not null,
  primary key (chat_id, user_id)
);
create index chat_members_by_user on chat_members (user_id);
