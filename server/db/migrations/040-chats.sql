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

create table messages (
  id uuid primary key default gen_random_uuid(),
  chat_id uuid not null references chats on delete cascade,
  seq integer not null,
  sender_id uuid not null references users,
  client_id uuid,
  body text not null,
  image_url text,
  hidden boolean not null default false,
  sent_at timestamptz not null,
  unique (chat_id, seq)
);

create table notifications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  kind text not null,
  actor_id uuid references users,
  text text not null,
  link text not null,
  -- Notifications with one key share a row while it is unread.
  group_key text,
  count integer not null default 1,
  read boolean not null default false,
  created_at timestamptz not null
);
create index notifications_by_user on notifications (user_id, created_at, id);
create unique index notifications_unread_group on notifications (user_id, group_key)
  where not read and group_key is not null;
