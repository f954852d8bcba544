export const kitchens = `select 1`;
