-- A copy of each place that stored data points at, so that it outlives changes to the bundled list.
create table places (
  id text primary key,
  lat double precision not null,
  lng double precision not null,
  time_zone text not null,
  -- The place's own current id, then every region, island and country around it.
  within text[] not null,
  details jsonb not null
);
create index places_within on places using gin (within);
