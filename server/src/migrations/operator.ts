export const operator = `
create table audit_entries (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity unique,
  operator_id uuid references users,
  action text not null,
  subject text not null,
  about_user_ids uuid[] not null,
  before jsonb,
  after jsonb,
  at timestamptz not null
);
create index on audit_entries using gin (about_user_ids);

create table reconciliations (
  id uuid primary key default gen_random_uuid(),
  day date not null unique,
  checked_at timestamptz,
  checked_count integer not null default 0,
  differences jsonb not null default '[]',
  difference_count integer generated always as (jsonb_array_length(differences)) stored,
  explanation text not null default ''
);

create table queue_alerts (key text primary key);

create index on users (created_at, id);
create index on users (phone) where phone is not null;
create index on users (id) where is_operator;
create index on bakers (created_at, id);
create index on bakers (created_at) where status = 'pending';

create index on orders (created_at, position);
create index on orders (status, created_at, position);
create index on orders (baker_id, created_at);
create index on orders (buyer_phone) where buyer_phone is not null;
create index on orders (recipient_phone) where recipient_phone is not null;

create index on payments (created_at) where paid_minor > 0;
create index on refunds (sent_at);
create unique index on refunds (provider_ref);
create index on refunds (created_at) where status in ('failed', 'needs_attention');
create index on payouts (created_at);
create index on ledger_entries (at, id);
`;
