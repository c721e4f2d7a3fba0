import { css } from '@/domain/html';

export const JOURNAL_STYLES = css`
  nav {
    margin-top: 2rem;
    border-bottom: 1px solid var(--rule);
  }
  nav div {
    display: flex;
    align-items: baseline;
    padding: 0.6rem 0;
    border-top: 1px solid var(--rule);
  }
  nav .label {
    flex: 0 0 6.5rem;
  }
  nav p {
    display: flex;
    flex-wrap: wrap;
    gap: 0 1.1rem;
  }
  .day {
    display: flow-root;
    margin-top: 1.8rem;
    padding-left: 4.5rem;
  }
  .day.short {
    break-inside: avoid;
  }
  .day time {
    float: left;
    width: 3rem;
    margin-left: -4.5rem;
    text-align: center;
    break-inside: avoid;
  }
  .day time b {
    display: block;
    color: var(--accent);
    font-size: 1.7rem;
    font-weight: 400;
    line-height: 1;
  }
  .check-in {
    break-inside: avoid;
  }
  .check-in:not(:last-child),
  article .aside {
    break-after: avoid;
  }
  .check-in strong {
    color: var(--accent);
    font-weight: 600;
  }
  .check-in + article {
    margin-top: 0.5rem;
  }
  article + article {
    margin-top: 1.8rem;
  }
  article > * + * {
    margin-top: 0.35rem;
  }
  article h3 {
    font-size: 1.3rem;
  }
  article .label {
    break-before: avoid;
  }
  .check-ins {
    margin: 2rem 0 0 4.5rem;
    padding-top: 0.8rem;
    border-top: 1px solid var(--rule);
    break-inside: avoid;
  }
  .check-ins ol {
    margin-top: 0.4rem;
    padding: 0;
    columns: 14rem;
    color: var(--muted);
    font-size: 0.8rem;
  }
  .check-ins li {
    margin-left: 1.5rem;
    break-inside: avoid;
  }
  .check-ins li::marker {
    color: var(--accent);
  }
  @media screen and (max-width: 700px) {
    .check-ins {
      margin-left: 0;
    }
    .day {
      padding-left: 3.4rem;
    }
    .day time {
      margin-left: -3.8rem;
    }
  }
`;
