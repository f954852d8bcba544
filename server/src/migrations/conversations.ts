export const conversations = `
create table photos (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid references users,
  is_public boolean not null default false,
  discard_at timestamptz,
  created_at timestamptz not null
);
create index on photos (owner_id, created_at);
create index on photos (discard_at) where discard_at is not null;

create table notification_settings (
  user_id uuid primary key references users,
  muted text[] not null
);
create index on notifications (user_id) where read_at is null;
create index on notifications (created_at);
alter table device_tokens add column registered_at timestamptz not null default now();

create table outgoing_mail (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  subject text not null,
  text text not null
);
create index on outgoing_mail (user_id);

create table messages (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  order_id uuid not null references orders,
  sender_id uuid not null references users,
  recipient_id uuid not null references users,
  idempotency_key text,
  text text not null,
  photo_ids text[] not null default '{}',
  created_at timestamptz not null,
  read_at timestamptz,
  hidden_at timestamptz,
  unique (sender_id, order_id, idempotency_key)
);
create index on messages (order_id, position);
create index on messages (recipient_id, order_id);

alter table reviews
  add column position bigint generated always as identity,
  add column photo_ids text[] not null default '{}',
  add column reply text,
  add column replied_at timestamptz,
  add column hidden_at timestamptz;
create index on reviews (buyer_id);
create index on reviews (baker_id, created_at, position) include (stars, hidden_at);

create table reminders (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  name text not null,
  occasion text not null check (occasion in ('birthday', 'anniversary', 'other')),
  month integer not null check (month between 1 and 12),
  day integer not null check (day between 1 and 31),
  time_zone text not null,
  nudge_at timestamptz not null
);
create index on reminders (user_id);
create index on reminders (nudge_at);
`;
