import escapeHtml from 'escape-html';

export class Html {
  constructor(readonly markup: string) {}
}

type Part = Html | string | number | false | null | undefined | Part[];

function write(part: Part): string {
  if (Array.isArray(part)) {
    return part.map(write).join('');
  }
  return part instanceof Html ? part.markup : escapeHtml(part === false ? '' : String(part ?? ''));
}

/** A template in which every value stays text, unless it is itself `Html`. */
export const html = (strings: TemplateStringsArray, ...parts: Part[]): Html =>
  new Html(strings.map((string, index) => string + write(parts[index])).join(''));
