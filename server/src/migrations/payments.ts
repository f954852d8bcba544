export const payments = `
create unique index one_open_attempt_a_method on payments (order_id, method) where status = 'initiated';
create index unpaid_orders on orders (buyer_id) where status = 'pending_payment';

alter table refunds
  add column sends integer not null default 0,
  add column next_check_at timestamptz,
  add column ignored_refs text[] not null default '{}',
  add column covered_minor bigint not null default 0 check (covered_minor >= 0),
  add column failure_reason text not null default '';
create index on refunds (next_check_at) where next_check_at is not null;
create index unfinished_refunds on refunds (order_id) where status <> 'processed';
`;
