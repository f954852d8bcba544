export const kitchens = `
alter table bakers
  add column bank_account jsonb,
  add column payouts_held_until timestamptz,
  add column calendar_token text unique;

create table payouts (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  baker_id uuid not null references bakers,
  amount_minor bigint not null check (amount_minor > 0),
  status text not null check (status in ('pending', 'needs_otp', 'needs_attention', 'paid', 'failed', 'reversed')),
  destination text not null,
  transfer_code text,
  problem text not null default '',
  next_check_at timestamptz,
  created_at timestamptz not null,
  updated_at timestamptz not null
);
create index on payouts (baker_id, position);
create index on payouts (next_check_at) where next_check_at is not null;
create index on payouts (position) where status in ('needs_otp', 'needs_attention');

create table payout_runs (due_at timestamptz primary key);
`;
