create table uploads (
  id uuid primary key,
  owner_id uuid not null references users,
  -- When to delete it; null while anything uses it.
  discard_at timestamptz
);
create index uploads_by_owner on uploads (owner_id);
create index uploads_to_discard on uploads (discard_at) where discard_at is not null;

-- Where each photo is shown, which decides who may load it and how long it is kept.
create table photo_uses (
  subject_type text not null,
  subject_id uuid not null,
  upload_id uuid not null references uploads on delete cascade,
  audience text not null check (audience in ('everyone', 'chat', 'moderators')),
  chat_id uuid,
  primary key (subject_type, subject_id, upload_id)
);
create index photo_uses_by_upload on photo_uses (upload_id);
