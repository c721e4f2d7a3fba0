import { extractText } from 'unpdf';

/** Prints `html` with Chromium to build/pdf/<name>.pdf, and returns the text of each page. */
export async function printPdfPages(page, html, name) {
  await page.setContent(html);
  const bytes = await page.pdf({ path: `build/pdf/${name}.pdf`, preferCSSPageSize: true });
  const { text: pageTexts, totalPages } = await extractText(new Uint8Array(bytes));
  return pageTexts.map((text, index) => {
    const pageNumberLabel = `${index + 1} / ${totalPages}`;
    // A CJK font can map a glyph back to its Kangxi radical, which NFKC restores to the ideograph.
    return text.normalize('NFKC').replace(pageNumberLabel, '').replace(/\s+/g, ' ').trim();
  });
}
