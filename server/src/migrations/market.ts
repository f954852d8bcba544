export const market = `
create table categories (
  id text primary key,
  name text not null,
  sold_by text not null check (sold_by in ('weight', 'unit')),
  position integer not null,
  hidden boolean not null default false
);
insert into categories (id, name, sold_by, position) values
  ('cake', 'Cakes', 'weight', 1),
  ('cookies', 'Cookies', 'unit', 2),
  ('brownies', 'Brownies', 'unit', 3),
  ('chocolates', 'Chocolates', 'unit', 4),
  ('jar_dessert', 'Jar Desserts', 'unit', 5),
  ('dessert', 'Desserts', 'unit', 6);

create table products (
  id uuid primary key default gen_random_uuid(),
  category text not null references categories,
  name text not null,
  description text not null,
  occasions text[] not null,
  flavours text[] not null,
  shapes text[] not null,
  eggless_possible boolean not null,
  unit text,
  allergens text[] not null,
  drawing jsonb not null,
  photo_ids text[] not null default '{}',
  active boolean not null default true,
  version integer not null default 1
);

create table bakers (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null unique references users,
  city_id uuid not null references cities,
  kitchen_name text not null,
  story text not null default '',
  photo_ids text[] not null default '{}',
  phone text not null,
  lat double precision not null,
  lng double precision not null,
  exact_address jsonb,
  radius_km integer not null check (radius_km between 1 and 30),
  pickup_area text not null,
  offers_delivery boolean not null,
  offers_pickup boolean not null,
  hours jsonb not null,
  lead_time_hours integer not null check (lead_time_hours >= 1),
  daily_cap integer check (daily_cap >= 1),
  days_off text[] not null default '{}',
  paused boolean not null default false,
  status text not null check (status in ('pending', 'approved', 'refused', 'suspended')),
  status_reason text not null default '',
  rating_sum integer not null default 0,
  rating_count integer not null default 0,
  rating_avg numeric(2, 1) generated always as (round(rating_sum::numeric / nullif(rating_count, 0), 1)) stored,
  payout_ref text,
  created_at timestamptz not null,
  check (offers_delivery or offers_pickup)
);
create index on bakers (city_id, status);

create table listings (
  id uuid primary key default gen_random_uuid(),
  baker_id uuid not null references bakers,
  product_id uuid not null references products,
  price_per_kg_minor bigint check (price_per_kg_minor > 0),
  price_per_unit_minor bigint check (price_per_unit_minor > 0),
  min_grams integer not null default 500,
  max_grams integer not null default 50000,
  allergens text[] not null,
  photo_ids text[] not null default '{}',
  lead_time_hours integer,
  active boolean not null default true,
  unique (baker_id, product_id),
  check ((price_per_kg_minor is null) <> (price_per_unit_minor is null)),
  check (500 <= min_grams and min_grams <= max_grams and max_grams <= 50000)
);
create index on listings (product_id);

create table designs (
  id uuid primary key default gen_random_uuid(),
  buyer_id uuid not null references users,
  base_product_id uuid references products,
  occasion text not null,
  weight_grams integer not null,
  shape text not null,
  tiers integer not null check (tiers between 1 and 5),
  tier_flavours text[] not null,
  frosting text not null,
  colours text[] not null,
  notes text not null,
  photo_ids text[] not null,
  required_at timestamptz not null,
  budget_minor bigint,
  status text not null check (status in ('open', 'quoted', 'accepted', 'expired', 'cancelled')),
  created_at timestamptz not null
);
create index on designs (buyer_id, created_at);

create table quotes (
  id uuid primary key default gen_random_uuid(),
  design_id uuid not null references designs,
  baker_id uuid not null references bakers,
  price_minor bigint not null check (price_minor > 0),
  earliest_at timestamptz not null,
  notes text not null,
  allergens text[] not null,
  status text not null check (status in ('sent', 'accepted', 'rejected', 'withdrawn')),
  updated_at timestamptz not null,
  unique (design_id, baker_id)
);
create unique index one_accepted_quote on quotes (design_id) where status = 'accepted';
`;
