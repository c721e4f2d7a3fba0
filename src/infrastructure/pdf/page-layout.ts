/** In points of 1/72 inch. Android accepts only integers. */
export interface PaperSize {
  width: number;
  height: number;
}

export const PAGE_MARGIN_POINTS = 48;

const LETTER_SIZE: PaperSize = { width: 612, height: 792 };
const A4_SIZE: PaperSize = { width: 595, height: 842 };

/** The territories whose `paperSize` is US Letter in Unicode CLDR. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPaperSize(regionCode: string | null): PaperSize {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? LETTER_SIZE : A4_SIZE;
}

/** Adds the `@page` rule from which Chromium takes the paper size and the margins. */
export function addPageRule(html: string, { width, height }: PaperSize): string {
  const rule = `@page { size: ${width}pt ${height}pt; margin: ${PAGE_MARGIN_POINTS}pt; }`;
  return html.replace('</head>', `<style>${rule}</style></head>`);
}
