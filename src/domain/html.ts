const CHARACTER_REFERENCES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Markup that is inserted unescaped. Text from the writer enters it only through `html`. */
export interface Html {
  readonly markup: string;
}

export type HtmlValue = Html | string | number | false | null | undefined | HtmlValue[];

function serializeValue(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (typeof value === 'object') return value.markup;
  return String(value).replace(/[&<>"']/g, (character) => CHARACTER_REFERENCES[character] ?? '');
}

/**
 * A template tag that escapes each interpolated string, in text or in a quoted attribute. Nested
 * templates stay markup, arrays are concatenated, and `false`, `null` and `undefined` are omitted.
 */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return {
    markup: strings.map((string, index) => string + serializeValue(values[index])).join(''),
  };
}

/** A template tag for a `<style>` element's content. CSS has no entities, so it takes no strings. */
export function css(strings: TemplateStringsArray, ...values: number[]): Html {
  return html(strings, ...values);
}
