export const designs = `
alter table designs
  add position bigint generated always as identity,
  add idempotency_key text not null,
  add fingerprint text not null,
  add decorations text[] not null,
  add backdrop integer not null,
  add message text not null,
  add eggless boolean not null,
  add city_id uuid not null references cities,
  add lat double precision not null,
  add lng double precision not null,
  add district text not null,
  add time_zone text not null,
  add pay_by timestamptz,
  add constraint one_design_a_key unique (buyer_id, idempotency_key);
create index on designs (buyer_id, position);
create index on designs (required_at) where status in ('open', 'quoted');
create index on designs (pay_by) where pay_by is not null;

alter table quotes add revision integer not null default 1;
create index on quotes (baker_id);

create table design_invitations (
  design_id uuid not null references designs,
  baker_id uuid not null references bakers,
  position bigint generated always as identity,
  distance_km double precision not null,
  declined boolean not null default false,
  primary key (design_id, baker_id)
);
create index on design_invitations (baker_id, position);

create table design_messages (
  id bigint generated always as identity primary key,
  design_id uuid not null,
  baker_id uuid not null,
  author text not null check (author in ('buyer', 'baker')),
  text text not null,
  idempotency_key text not null,
  at timestamptz not null,
  foreign key (design_id, baker_id) references design_invitations,
  unique (design_id, baker_id, author, idempotency_key)
);
create index on design_messages (baker_id);
`;
