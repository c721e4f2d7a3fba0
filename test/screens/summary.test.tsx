import { screen } from '@testing-library/react-native';

import { createDraft, createEntry } from '@test/helpers/records';
import { restartApp } from '@test/helpers/render-app';
import { exportHtml, renderSummaryScreen, stripTags } from '@test/helpers/summary-screen';
import {
  openDeepLink,
  pickDateTime,
  pressButton,
  pressControl,
  selectOption,
  typeText,
} from '@test/helpers/user-actions';

async function writeNote(note) {
  await pressButton(/What I’d like to talk about/);
  await typeText('Note', note);
  await pressButton('Done');
}

describe('the preview', () => {
  it('shows the averages of the last 14 days', async () => {
    await renderSummaryScreen();

    expect(screen.getByText('March 2, 2027 – March 15, 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('Average mood: 2.8, 5 check-ins')).toBeOnTheScreen();
    expect(screen.getByLabelText('First half: 1.5, 2 check-ins')).toBeOnTheScreen();
    expect(screen.getByLabelText('Second half: 3.7, 3 check-ins')).toBeOnTheScreen();
  });

  it('has nothing to export when the range holds only a draft', async () => {
    await renderSummaryScreen({ entries: [], moodLogs: [], drafts: [createDraft()] });

    expect(screen.getByText('Nothing in these days')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  });

  it('is locked for a free user who follows a deep link', async () => {
    await renderSummaryScreen({ billingMode: 'loaded' });

    expect(screen.getByRole('button', { name: 'See Premium' })).toBeOnTheScreen();
    expect(screen.queryByText('Journal summary')).not.toBeOnTheScreen();
  });
});

describe('the selection', () => {
  it('follows a preset range', async () => {
    await renderSummaryScreen();

    await selectOption(/^Dates/, 'Last 7 days');
    await pressButton('Done');

    expect(screen.getByText(/Checked in on 3 of 7 days/)).toBeOnTheScreen();
  });

  it('exports a custom range with both of its ends', async () => {
    const services = await renderSummaryScreen();

    await pressButton(/^Dates/);
    await pickDateTime(/First day/, '2027-03-05');
    await pickDateTime(/Last day/, '2027-03-09');
    await pressButton('Done');

    expect(stripTags(await exportHtml(services))).toContain(
      '2 entries Mar 9, 2027 The bank again Anger Mar 5, 2027 Sunday lunch',
    );
  });

  it('adds the bodies to the preview and the PDF', async () => {
    const services = await renderSummaryScreen();

    await pressControl('switch', /^Include what I wrote/);

    expect(screen.getByText('She tapped the rim twice.')).toBeOnTheScreen();
    expect(await exportHtml(services)).toContain('She tapped the rim twice.');
  });

  it('removes the chart from the preview and the PDF', async () => {
    const services = await renderSummaryScreen();
    expect(await exportHtml(services)).toContain('Mood chart');

    await pressControl('switch', 'Include mood chart');

    expect(screen.queryByLabelText(/^Mood chart/)).not.toBeOnTheScreen();
    expect(await exportHtml(services)).not.toContain('Mood chart');
  });

  it('omits the title, date, stage and body of an unchecked entry', async () => {
    const services = await renderSummaryScreen();

    await pressControl('checkbox', /Her coat/);
    await pressControl('switch', /^Include what I wrote/);

    expect(screen.getByRole('checkbox', { name: /Her coat/ })).not.toBeChecked();
    expect(stripTags(await exportHtml(services))).not.toMatch(
      /Her coat|Mar 12, 2027|Depression 1|shopping/,
    );
  });
});

describe('the count tables', () => {
  it('are absent when no stage or feeling was named', async () => {
    const services = await renderSummaryScreen({ entries: [createEntry()], moodLogs: [] });

    expect(screen.queryByText(/Stages|Frequent feelings/)).not.toBeOnTheScreen();
    expect(await exportHtml(services)).not.toMatch(/Stages|Frequent feelings/);
  });

  describe('after the last tagged entry is unchecked', () => {
    async function uncheckTaggedEntry() {
      const entries = [createEntry({ title: 'Her coat', stage: 'anger' })];
      const services = await renderSummaryScreen({ entries });
      await pressControl('checkbox', /Her coat/);
      return services;
    }

    it('keep the stages in the preview, marked as left out', async () => {
      await uncheckTaggedEntry();

      expect(screen.getByText('Left out, like the tagged entries')).toBeOnTheScreen();
      expect(screen.getByRole('img', { name: /Anger: 0/ })).toBeOnTheScreen();
    });

    it('omit the stages from the PDF', async () => {
      const services = await uncheckTaggedEntry();

      expect(await exportHtml(services)).not.toContain('Stages');
    });
  });
});

describe('the note', () => {
  it('is in the preview and the PDF after a restart', async () => {
    const services = await renderSummaryScreen();
    await writeNote('Her birthday is coming');

    await restartApp(services);
    await openDeepLink('summary');

    expect(screen.getByText('Her birthday is coming')).toBeOnTheScreen();
    expect(await exportHtml(services)).toContain('Her birthday is coming');
  });

  it('is removed after a confirmation', async () => {
    const services = await renderSummaryScreen();
    await writeNote('Her birthday is coming');

    await pressButton(/What I’d like to talk about/);
    await pressButton('Remove');
    await pressButton('Remove note');

    expect(await exportHtml(services)).not.toContain('Her birthday is coming');
  });

  it('stays uncut in its field when it is too long', async () => {
    await renderSummaryScreen();

    await writeNote('a'.repeat(2_001));

    expect(screen.getByText('The note is 1 character over the limit of 2,000.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('a'.repeat(2_001));
  });
});
