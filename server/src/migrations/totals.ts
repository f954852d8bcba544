/**
 * Running totals, which triggers keep in the transaction of whatever they count. A total is the sum of its rows:
 * a writer adds to a row that nobody holds, or else starts another, so none waits and none can deadlock.
 */
export const totals = `
create table kitchen_totals (
  id bigint generated always as identity primary key,
  baker_id uuid not null,
  account text not null,
  kind text not null,
  amount_minor bigint not null
);
create index on kitchen_totals (baker_id, account, kind);

create function add_to_kitchen_total() returns trigger language plpgsql as $$
begin
  update kitchen_totals set amount_minor = amount_minor + new.amount_minor where id = (
    select id from kitchen_totals where (baker_id, account, kind) = (new.baker_id, new.account, new.kind)
    limit 1 for update skip locked
  );
  if not found then
    insert into kitchen_totals (baker_id, account, kind, amount_minor)
    values (new.baker_id, new.account, new.kind, new.amount_minor);
  end if;
  return null;
end $$;
create trigger kitchen_total after insert on ledger_entries for each row when (new.baker_id is not null)
  execute function add_to_kitchen_total();

-- By quarter of an hour, on which a day begins in every time zone.
create table trade_totals (
  id bigint generated always as identity primary key,
  quarter timestamptz not null,
  measure text not null,
  count integer not null,
  total bigint not null
);
create index on trade_totals (quarter, measure);

create function add_to_trade_total(at timestamptz, what text, more_count integer, more_total bigint)
returns void language plpgsql as $$
declare
  began timestamptz := date_bin('15 minutes', at, timestamptz 'epoch');
begin
  update trade_totals set count = count + more_count, total = total + more_total where id = (
    select id from trade_totals where (quarter, measure) = (began, what) limit 1 for update skip locked
  );
  if not found then
    insert into trade_totals (quarter, measure, count, total) values (began, what, more_count, more_total);
  end if;
end $$;

create function count_paid_order() returns trigger language plpgsql as $$
begin
  if old.payment_id is not null then
    perform add_to_trade_total(old.created_at, 'takings', -1, -old.total_minor);
  end if;
  if new.payment_id is not null then
    perform add_to_trade_total(new.created_at, 'takings', 1, new.total_minor);
  end if;
  return null;
end $$;
create trigger trade_total after insert on orders for each row when (new.payment_id is not null)
  execute function count_paid_order();
create trigger trade_total_changed after update of payment_id, created_at, total_minor on orders for each row
  execute function count_paid_order();

create function count_ledger_entry() returns trigger language plpgsql as $$
begin
  -- A stray charge in another currency goes back in that currency, and cannot be added to ours.
  if new.account = 'refunds_due' then
    perform from refunds join payments on payments.id = payment_id
    where refunds.id = new.reference::uuid and foreign_currency is not null;
    if found then
      return null;
    end if;
  end if;
  perform add_to_trade_total(new.at, new.account, 1, -new.amount_minor);
  return null;
end $$;
create trigger trade_total after insert on ledger_entries for each row
  when (new.account = 'commission' or new.account = 'refunds_due' and new.kind = 'refund')
  execute function count_ledger_entry();

create function count_answer() returns trigger language plpgsql as $$
begin
  perform add_to_trade_total(new.at, 'accepted', 1, (new.status = 'accepted')::int);
  return null;
end $$;
create trigger trade_total_answered after insert on order_events for each row
  when (new.action is not null and new.status in ('accepted', 'declined')) execute function count_answer();

create function count_punctuality() returns trigger language plpgsql as $$
begin
  perform add_to_trade_total(new.at, 'on_time', 1,
    (new.at <= case new.action when 'deliver' then slot_end else slot_start end)::int)
  from orders where id = new.order_id and (new.action = 'deliver' or fulfilment = 'pickup');
  return null;
end $$;
create trigger trade_total_finished after insert on order_events for each row
  when (new.action in ('deliver', 'mark_ready')) execute function count_punctuality();
`;
