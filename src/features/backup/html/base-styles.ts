import { css } from '@/domain/html';

/** System fonts only. Ornaments are borders, because printing can drop backgrounds. */
export const BASE_STYLES = css`
  :root {
    --text: #1f2622;
    --muted: #5c6960;
    --accent: #245b47;
    --gold: #cfa34e;
    --rule: #dcdacd;
    background: #f4f2eb;
    color: var(--text);
    font:
      18px/1.6 'Iowan Old Style',
      'Palatino Linotype',
      Palatino,
      Charter,
      'Bitstream Charter',
      Georgia,
      serif;
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    max-width: 48rem;
    margin: 2.5rem auto;
    padding: 0 4rem 3rem;
    border: 1px solid var(--rule);
    border-radius: 4px 26px;
    background: #fcfbf7;
    overflow-wrap: anywhere;
  }
  h1,
  h2,
  h3 {
    font-weight: 400;
    line-height: 1.25;
    break-after: avoid;
  }
  h1,
  h2,
  h3,
  p,
  figcaption {
    unicode-bidi: plaintext;
  }
  h1 {
    font-size: 3.2rem;
  }
  h2 {
    margin: 3.5rem 0 1.5rem;
    padding-bottom: 0.6rem;
    border-bottom: 1px solid var(--gold);
    font-size: 1.7rem;
  }
  a {
    color: var(--accent);
    text-decoration-color: var(--rule);
    text-underline-offset: 0.2em;
  }
  footer {
    margin-top: 4rem;
    text-align: center;
  }
  .label {
    color: var(--muted);
    font:
      0.68rem/1.6 system-ui,
      sans-serif;
    letter-spacing: 0.1em;
    text-transform: uppercase;
  }
  .aside {
    color: var(--muted);
    font-style: italic;
  }
  .prose {
    white-space: pre-wrap;
    orphans: 3;
    widows: 3;
  }
  .title-page {
    display: flex;
    flex-direction: column;
    align-items: center;
    gap: 0.7rem;
    padding: 5rem 0 1rem;
    text-align: center;
  }
  .title-page hr {
    width: 3.5rem;
    margin: 1rem 0;
    border: 0;
    border-top: 2px solid var(--gold);
  }
  .sprig {
    height: 9rem;
    margin-bottom: 1.2rem;
  }
  @media screen and (max-width: 700px) {
    body {
      margin: 0;
      padding: 0 1.2rem 2rem;
      border: 0;
      border-radius: 0;
    }
    h1 {
      font-size: 2.4rem;
    }
  }
  @page {
    margin: 22mm 24mm;
    @bottom-center {
      content: counter(page);
      color: #5c6960;
      font:
        9pt Georgia,
        serif;
    }
  }
  @page :first {
    @bottom-center {
      content: none;
    }
  }
  @media print {
    :root {
      background: none;
      font-size: 11.5pt;
    }
    body {
      max-width: none;
      margin: 0;
      padding: 0;
      border: 0;
      background: none;
    }
    nav {
      display: none;
    }
    .title-page {
      height: 95vh;
      justify-content: center;
      padding: 0;
      break-after: page;
    }
    main > :first-child h2 {
      margin-top: 0;
    }
  }
`;
