create table stays (
  id uuid primary key default gen_random_uuid(),
  host_id uuid not null references users,
  kind text not null check (kind in ('spare_room', 'hostel_roommate', 'shared_home')),
  title text not null,
  place_id text not null references places,
  -- The public point: the only one that filters, sorts and the map may use.
  lat double precision not null,
  lng double precision not null,
  price_per_night numeric not null,
  currency text not null,
  available_from date not null,
  available_to date not null,
  beds integer not null,
  photos text[] not null default '{}',
  paused boolean not null default false,
  hidden boolean not null default false,
  chat_id uuid not null references chats,
  created_at timestamptz not null
);

create table stay_requests (
  id uuid primary key default gen_random_uuid(),
  stay_id uuid not null references stays on delete cascade,
  guest_id uuid not null references users,
  check_in date not null,
  check_out date not null,
  state text not null check (state in ('pending', 'accepted', 'declined', 'cancelled')),
  created_at timestamptz not null
);
