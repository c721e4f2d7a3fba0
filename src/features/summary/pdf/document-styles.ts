import { css } from '@/domain/html';

/**
 * The print view cannot load the app's fonts, so these are system fonts. Bars and rules are
 * borders, because printing can drop backgrounds.
 */
export const DOCUMENT_STYLES = css`
  :root {
    --text: #1f2622;
    --muted: #4c5951;
    --accent: #245b47;
    --gold: #cfa34e;
    --rule: #c9c8bd;
    --serif: Georgia, 'Noto Serif', serif;
  }
  @page {
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      font: 8pt sans-serif;
    }
  }
  * {
    margin: 0;
  }
  body {
    color: var(--text);
    font:
      10pt/1.45 -apple-system,
      Roboto,
      Helvetica,
      sans-serif;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: none;
  }
  h1 {
    font: 24pt/1.3 var(--serif);
  }
  h2 {
    font: 14pt/1.3 var(--serif);
    break-after: avoid;
  }
  h3 {
    font: 12pt/1.35 var(--serif);
  }
  section,
  footer {
    margin-top: 18pt;
  }
  .caption {
    color: var(--muted);
    font-size: 9pt;
  }
  .prose {
    margin-top: 4pt;
    font: 11pt/1.5 var(--serif);
  }
  .verbatim {
    white-space: pre-wrap;
  }

  header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    padding-bottom: 10pt;
    border-bottom: 1.5pt solid var(--accent);
  }
  .sprig {
    width: 39px;
    height: 65px;
  }

  .columns {
    display: flex;
    gap: 24pt;
    break-inside: avoid;
  }
  .columns > * {
    flex: 1;
  }
  .average {
    color: var(--accent);
    font: 26pt/1.15 var(--serif);
  }

  figure {
    margin-top: 16pt;
    break-inside: avoid;
  }
  .chart {
    display: block;
    max-width: 100%;
    margin-bottom: 4pt;
  }
  .chart text {
    fill: var(--muted);
    font-size: 12px;
  }
  .chart line {
    stroke: var(--rule);
  }
  .chart polyline {
    fill: none;
    stroke: var(--accent);
    stroke-width: 2;
  }
  .chart .dotted {
    stroke-width: 1.5;
    stroke-linecap: round;
    stroke-dasharray: 0.1 5;
  }
  .chart circle {
    fill: var(--accent);
    stroke: white;
    stroke-width: 1.5;
  }

  table {
    width: 100%;
    margin-top: 5pt;
    border-collapse: collapse;
    table-layout: fixed;
  }
  th {
    width: 76pt;
    font-weight: normal;
    text-align: left;
  }
  .count {
    width: 26pt;
    padding-right: 8pt;
    text-align: right;
  }
  .bar {
    border-top: 6pt solid var(--accent);
  }

  .note {
    padding: 2pt 0 2pt 12pt;
    border-left: 3pt solid var(--gold);
  }

  .entries h2 {
    margin-bottom: 6pt;
  }
  article {
    padding: 5pt 0;
    border-top: 0.5pt solid var(--rule);
  }
  .entry-heading {
    display: flex;
    align-items: baseline;
    gap: 12pt;
    break-inside: avoid;
  }
  .entry-heading time {
    width: 72pt;
  }
  .entry-heading h3 {
    flex: 1;
  }
  .entry-body {
    margin: 2pt 0 6pt 84pt;
    break-before: avoid;
  }
  .entry-body .caption {
    break-after: avoid;
  }

  footer {
    padding-top: 8pt;
    border-top: 0.5pt solid var(--rule);
    break-before: avoid;
    break-inside: avoid;
  }
`;
