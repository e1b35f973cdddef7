create table activities (
  id uuid primary key default gen_random_uuid(),
  type text not null check (type in ('trip', 'event', 'hangout')),
  host_id uuid not null references users,
  title text not null,
  description text not null default '',
  -- Title and description, folded for search.
  search_text text not null,
  tags text[] not null default '{}',
  cover_url text,
  place_id text not null references places,
  -- The public point: the only one that filters, sorts and the map may use.
  lat double precision not null,
  lng double precision not null,
  meeting_point jsonb,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  -- The same moments as wall time at the place, with its offset: 2027-03-05T19:00:00+01:00.
  start_local text collate "C" not null,
  end_local text collate "C" not null,
  capacity integer not null,
  member_count integer not null default 1,
  visibility text not null check (visibility in ('public', 'invite')),
  cancelled boolean not null default false,
  hidden boolean not null default false,
  chat_id uuid not null references chats,
  created_at timestamptz not null,
  check (member_count <= capacity)
);
create index activities_by_host on activities (host_id);

create table memberships (
  activity_id uuid not null references activities on delete cascade,
  user_id uuid not null references users,
  state text not null check (state in ('requested', 'invited', 'member', 'declined', 'left')),
  created_at timestamptz not null,
  primary key (activity_id, user_id)
);
create index memberships_by_user on memberships (user_id);

-- With ends_at in these two, what is over is skipped without reading its row.
create index activities_listed_by_start on activities (starts_at, id, ends_at)
  where visibility = 'public' and not cancelled and not hidden;
create index activities_by_point on activities (lat, lng, ends_at);
create index activities_by_place on activities (place_id);
