export const operator = `select 1`;
