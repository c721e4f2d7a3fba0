import { css } from '@/domain/html';

export const MEMORIAL_STYLES = css`
  .portrait {
    width: 15rem;
    height: 19rem;
    margin-bottom: 1.5rem;
    padding: 0.45rem;
    border: 1px solid var(--gold);
    border-radius: 8rem 8rem 0.6rem 0.6rem;
    object-fit: cover;
  }
  .photos {
    display: flex;
    flex-wrap: wrap;
    justify-content: center;
    gap: 1.6rem 4%;
    margin: 1.8rem 0;
  }
  .photos figure {
    width: 48%;
    text-align: center;
    break-inside: avoid;
  }
  .photos img {
    display: block;
    max-width: 100%;
    max-height: 20rem;
    margin: 0 auto 0.5rem;
    border-radius: 3px;
  }
  .photos figcaption {
    font-size: 0.9rem;
    line-height: 1.4;
  }
  .written {
    margin: 1.8rem 0;
    padding-left: 1.3rem;
    border-left: 2px solid var(--gold);
    font-size: 1.1rem;
  }
  .written figcaption {
    margin-top: 0.4rem;
    font-size: 0.9rem;
    break-before: avoid;
  }
  .voice {
    margin: 1.2rem 0;
    padding: 0.9rem 1.2rem;
    border: 1px solid var(--rule);
    border-radius: 12px;
    break-inside: avoid;
  }
  .voice audio {
    display: block;
    width: 100%;
    height: 2.2rem;
    margin-top: 0.7rem;
  }
  .voice a {
    text-transform: none;
  }
  @media screen and (max-width: 700px) {
    .photos figure {
      width: 100%;
    }
  }
  @media print {
    .voice audio {
      display: none;
    }
  }
`;
