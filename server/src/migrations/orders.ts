export const orders = `
create table orders (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  number text not null unique,
  buyer_id uuid not null references users,
  baker_id uuid not null references bakers,
  city_id uuid not null references cities,
  listing_id uuid references listings,
  design_id uuid references designs,
  quote_id uuid references quotes,
  idempotency_key text not null,
  status text not null check (status in ('pending_payment', 'placed', 'accepted', 'declined', 'baking', 'ready',
    'out_for_delivery', 'completed', 'cancelled', 'refunded')),
  items jsonb not null,
  kitchen_name text not null,
  fulfilment text not null check (fulfilment in ('delivery', 'pickup')),
  address_id uuid references addresses on delete set null,
  address jsonb,
  area text not null,
  distance_km double precision,
  time_zone text not null,
  slot_start timestamptz not null,
  slot_end timestamptz not null,
  seat smallint check (seat between 1 and 3),
  lead_time_hours integer not null,
  allergy_note text not null default '',
  gift_note text not null default '',
  recipient_name text not null default '',
  recipient_phone text,
  buyer_phone text,
  is_surprise boolean not null default false,
  subtotal_minor bigint not null check (subtotal_minor > 0),
  delivery_fee_minor bigint not null check (delivery_fee_minor >= 0),
  total_minor bigint not null check (total_minor = subtotal_minor + delivery_fee_minor),
  currency text not null,
  commission_basis_points integer not null,
  payment_id uuid,
  pickup_code text not null check (length(pickup_code) = 6),
  pickup_tries integer not null default 0,
  pickup_locked_until timestamptz,
  hold_until timestamptz,
  accept_by timestamptz,
  is_disputed boolean not null default false,
  closes_at timestamptz,
  closed_at timestamptz,
  created_at timestamptz not null,
  constraint one_order_a_key unique (buyer_id, idempotency_key)
);
create unique index one_order_a_seat on orders (baker_id, slot_start, seat) where seat is not null;
create unique index one_live_order_a_design on orders (design_id) where seat is not null and design_id is not null;
create index on orders (buyer_id, position);
create index on orders (baker_id, slot_start, position);
create index on orders (address_id) where address_id is not null;
create index on orders (hold_until) where status = 'pending_payment';
create index on orders (accept_by) where status = 'placed';
create index on orders (closes_at) where closed_at is null;

create table order_events (
  id bigint generated always as identity primary key,
  order_id uuid not null references orders,
  status text not null,
  action text,
  actor text not null,
  reason text not null default '',
  at timestamptz not null
);
create index on order_events (order_id);

create table payments (
  id uuid primary key default gen_random_uuid(),
  order_id uuid not null references orders,
  provider_ref text,
  method text not null,
  amount_minor bigint not null,
  paid_minor bigint not null default 0,
  foreign_currency text,
  charged_back_minor bigint not null default 0,
  is_frozen boolean not null default false,
  status text not null check (status in ('initiated', 'success', 'failed', 'refunded')),
  authorization_url text,
  next_poll_at timestamptz,
  created_at timestamptz not null,
  updated_at timestamptz not null
);
create index on payments (order_id);
create index on payments (next_poll_at) where next_poll_at is not null;
alter table orders add foreign key (payment_id) references payments;

create table refunds (
  id uuid primary key default gen_random_uuid(),
  payment_id uuid not null references payments,
  order_id uuid not null references orders,
  amount_minor bigint not null check (amount_minor > 0),
  cause text not null,
  status text not null check (status in ('pending', 'processed', 'failed', 'needs_attention')),
  provider_ref text,
  sent_at timestamptz,
  created_at timestamptz not null,
  updated_at timestamptz not null
);
create index on refunds (payment_id);
create index on refunds (order_id);

create table ledger_entries (
  id bigint generated always as identity primary key,
  kind text not null,
  reference text not null,
  account text not null,
  amount_minor bigint not null,
  order_id uuid references orders,
  baker_id uuid references bakers,
  at timestamptz not null,
  unique (kind, reference, account)
);
create index on ledger_entries (order_id);
create index on ledger_entries (baker_id, account, at) include (amount_minor) where baker_id is not null;

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception 'rows of % are never changed', tg_table_name;
end $$;
create trigger append_only before update or delete on ledger_entries for each row execute function refuse_change();

create table reviews (
  id uuid primary key default gen_random_uuid(),
  order_id uuid not null references orders,
  baker_id uuid not null references bakers,
  buyer_id uuid not null references users,
  stars integer not null check (stars between 1 and 5),
  text text not null,
  created_at timestamptz not null,
  constraint one_review_an_order unique (order_id)
);
`;
