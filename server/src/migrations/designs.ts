export const designs = `select 1`;
