export const disputes = `
alter table orders
  add ready_photo_id uuid,
  add late_minutes integer,
  add proposed_slot_start timestamptz,
  add proposed_by text check (proposed_by in ('buyer', 'baker')),
  add refund_waiting_minor bigint not null default 0 check (refund_waiting_minor >= 0),
  add is_reminded boolean not null default false,
  add is_overdue boolean not null default false,
  add receipt_resent_at timestamptz;
create index buyer_orders_active_first on orders
  (buyer_id, (status not in ('completed', 'cancelled', 'refunded')), position);
create index unclosed_orders on orders (baker_id) where closed_at is null;
create index on orders (buyer_id) where refund_waiting_minor > 0;
create index on orders (slot_end)
  where status in ('accepted', 'baking', 'ready', 'out_for_delivery') and not is_overdue;

create table disputes (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  order_id uuid not null references orders,
  kind text not null check (kind in ('report', 'late_cancel', 'chargeback', 'overdue', 'baker_suspended')),
  status text not null default 'open' check (status in ('open', 'resolved')),
  topic text,
  text text not null default '',
  photo_ids uuid[] not null default '{}',
  answer text not null default '',
  answer_photo_ids uuid[] not null default '{}',
  answered_at timestamptz,
  payment_id uuid references payments,
  provider_ref text unique,
  amount_minor bigint check (amount_minor > 0),
  due_at timestamptz,
  outcome text,
  refunded_minor bigint not null default 0,
  resolution text not null default '',
  resolved_by uuid references users,
  resolved_at timestamptz,
  created_at timestamptz not null
);
create unique index one_open_dispute_a_kind on disputes (order_id, kind)
  where status = 'open' and kind <> 'chargeback';
create index on disputes (order_id);
create index on disputes (status, position);
`;
