import { css, html } from './html';

describe('html', () => {
  it.each([
    ['<script>alert(1)</script>', '&lt;script&gt;alert(1)&lt;/script&gt;'],
    ['Mom & Dad <3', 'Mom &amp; Dad &lt;3'],
    ['&amp;', '&amp;amp;'],
    [`"it's"`, '&quot;it&#39;s&quot;'],
    ['想你 💔', '想你 💔'],
  ])('escapes %s', (text, expectedMarkup) => {
    expect(html`${text}`.markup).toBe(expectedMarkup);
  });

  it('does not escape a nested template again', () => {
    expect(html`<p>${html`<b>${'<3'}</b>`}</p>`.markup).toBe('<p><b>&lt;3</b></p>');
  });

  it('concatenates an array and escapes its strings', () => {
    expect(html`${[html`<br />`, '<br>']}`.markup).toBe('<br />&lt;br&gt;');
  });

  it('omits false, null and undefined but not zero', () => {
    expect(html`${false}${null}${undefined}${0}`.markup).toBe('0');
  });
});

describe('css', () => {
  it('is inserted unescaped', () => {
    const styles = css`
      p > b {
        margin: ${4}pt;
      }
    `;

    expect(html`${styles}`.markup).toMatch(/p > b {\s+margin: 4pt;/);
  });
});
