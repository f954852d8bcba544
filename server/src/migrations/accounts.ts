export const accounts = `
create table site_settings (
  id boolean primary key default true check (id),
  help_email text not null default '',
  help_phone text not null default '',
  terms text not null default '',
  privacy text not null default ''
);
insert into site_settings default values;

create table rate_limits (
  key text primary key,
  count integer not null,
  resets_at timestamptz not null
);
create index on rate_limits (resets_at);

create table sign_in_nonces (
  hash text primary key,
  expires_at timestamptz not null
);
create index on sign_in_nonces (expires_at);

alter table identities add column apple_grant jsonb;
create index on sessions (expires_at);
create index on email_codes (expires_at);
`;
