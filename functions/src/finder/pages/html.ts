/** Markup that is inserted as it is. Never construct one from a user's text. */
export class Html {
  constructor(readonly markup: string) {}
}

/** `false`, `null` and `undefined` render nothing, for conditional content. */
export type HtmlValue = Html | string | number | false | null | undefined | readonly HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value instanceof Html) return value.markup;
  if (value === false || value === null || value === undefined) return '';
  if (typeof value === 'object') return value.map(renderValue).join('');
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Removes a line break beside a tag, as JSX does, and turns any other into a space. */
function removeIndentation(source: string): string {
  return source.replace(/(?<=>)\n\s*|\n\s*(?=[<>])| (?=\/>)/g, '').replace(/\n\s*/g, ' ');
}

/** A template tag that escapes every value except nested `Html`. Attribute values must be quoted. */
export function html(sources: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(
    sources.map((source, index) => removeIndentation(source) + renderValue(values[index])).join(''),
  );
}
