import { SUMMARY_JOURNAL } from '@test/helpers/summary-journal';
import { exportHtml, renderSummaryScreen, stripTags } from '@test/helpers/summary-screen';

describe('acceptance check 9: therapist export', () => {
  it('lists five titles and dates, the average mood and the stage counts', async () => {
    const services = await renderSummaryScreen();

    const text = stripTags(await exportHtml(services));

    expect(text).toContain('5 entries');
    expect(text).toContain('Mar 15, 2027 Two taps of the spoon');
    expect(text).toContain('Mar 12, 2027 Her coat');
    expect(text).toContain('Mar 9, 2027 The bank again');
    expect(text).toContain('Mar 5, 2027 Sunday lunch');
    expect(text).toContain('Mar 2, 2027 The voicemail');
    expect(text).toContain('Average mood 2.8 5 check-ins');
    expect(text).toContain('Anger 2 Acceptance 1 Depression 1');
  });

  it('contains no body text and no mood note', async () => {
    const services = await renderSummaryScreen();

    const html = await exportHtml(services);

    for (const { body } of SUMMARY_JOURNAL.entries) expect(html).not.toContain(body);
    expect(html).not.toContain('Awake until four');
  });
});
