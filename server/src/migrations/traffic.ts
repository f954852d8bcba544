export const traffic = `
create unlogged table request_counts (
  minute integer not null,
  key text not null,
  count integer not null,
  primary key (minute, key)
);
`;
