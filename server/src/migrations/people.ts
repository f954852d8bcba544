export const people = `
create table users (
  id uuid primary key default gen_random_uuid(),
  email text unique,
  name text not null default '',
  phone text,
  is_operator boolean not null default false,
  blocked_at timestamptz,
  created_at timestamptz not null,
  deleted_at timestamptz,
  check ((email is null) = (deleted_at is not null))
);

create table identities (
  provider text not null check (provider in ('email', 'google', 'apple')),
  subject text not null,
  user_id uuid not null references users,
  primary key (provider, subject)
);
create index on identities (user_id);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index on sessions (user_id);

create table email_codes (
  id uuid primary key default gen_random_uuid(),
  email text not null,
  purpose text not null,
  code_hash text not null,
  tries_left integer not null,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index on email_codes (email, created_at);

create table cities (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  lat double precision not null,
  lng double precision not null,
  radius_km integer not null check (radius_km > 0),
  time_zone text not null,
  base_fee_minor bigint not null check (base_fee_minor >= 0),
  per_km_fee_minor bigint not null check (per_km_fee_minor >= 0),
  commission_basis_points integer not null default 1000 check (commission_basis_points between 0 and 10000),
  is_live boolean not null default false
);

create table addresses (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  label text not null,
  line text not null,
  lat double precision,
  lng double precision,
  city text not null default '',
  district text not null default '',
  notes text not null default '',
  created_at timestamptz not null,
  check ((lat is null) = (lng is null))
);
create index on addresses (user_id);

create table device_tokens (
  token text primary key,
  user_id uuid not null references users,
  session_id uuid not null references sessions on delete cascade,
  platform text not null check (platform in ('ios', 'android'))
);
create index on device_tokens (user_id);
create index on device_tokens (session_id);

create table notifications (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  user_id uuid not null references users,
  kind text not null,
  title text not null,
  body text not null,
  link text not null,
  created_at timestamptz not null,
  read_at timestamptz
);
create index on notifications (user_id, position);
`;
