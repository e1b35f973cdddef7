-- A deleted account stays as an empty row named "Deleted user", so that others keep their history.
create table users (
  id uuid primary key default gen_random_uuid(),
  auth_id uuid not null default gen_random_uuid(),
  email text unique,
  password_hash text,
  status text not null default 'active' check (status in ('active', 'suspended', 'deleted')),
  role text not null default 'user' check (role in ('user', 'moderator')),
  onboarded boolean not null default false,
  hidden boolean not null default false,
  name text not null default '',
  photo_url text,
  bio text not null default '',
  home_place_id text references places,
  listed_as_local boolean not null default true,
  interests text[] not null default '{}',
  travel_style text,
  socials jsonb not null default '[]',
  verified boolean not null default false,
  rating_avg double precision not null default 0,
  rating_count integer not null default 0,
  share_location boolean not null default false,
  created_at timestamptz not null
);
create index users_suspended on users (id) where status = 'suspended';

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  expires_at timestamptz not null
);
create index sessions_by_user on sessions (user_id);

create table blocks (
  blocker_id uuid not null references users,
  blocked_id uuid not null references users,
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id)
);
create index blocks_by_blocked on blocks (blocked_id);

create table client_requests (
  user_id uuid not null references users,
  scope text not null,
  client_id uuid not null,
  result_id uuid not null,
  primary key (user_id, scope, client_id)
);
