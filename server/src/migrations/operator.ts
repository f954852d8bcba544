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
`;
