create table plans (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  place_id text not null references places,
  lat double precision not null,
  lng double precision not null,
  start_date date not null,
  end_date date not null,
  audience text not null check (audience in ('members', 'buddies', 'private')),
  created_at timestamptz not null
);
create index plans_by_user on plans (user_id);

-- Two rows for each pair, one from each side.
create table buddies (
  user_id uuid not null references users,
  buddy_id uuid not null references users,
  created_at timestamptz not null,
  primary key (user_id, buddy_id)
);
