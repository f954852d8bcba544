/** What a person typed, understood or refused with words to show beside the field. */
export type Reading<T> = { ok: true; value: T } | { ok: false; message: string };

export const understood = <T>(value: T): Reading<T> => ({ ok: true, value });
export const refused = (message: string): Reading<never> => ({ ok: false, message });
