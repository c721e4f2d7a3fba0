import { screen } from '@testing-library/react-native';

import { COLORS } from '@/shared/theme/colors';
import { createEntry, createLovedOne, createMoodLog } from '@test/helpers/records';
import { renderApp } from '@test/helpers/render-app';
import {
  openDeepLink,
  openTab,
  pressButton,
  runAction,
  searchJournal,
  selectOption,
} from '@test/helpers/user-actions';

async function renderJournal(options) {
  const services = await renderApp(options);
  await openTab('Journal');
  return services;
}

describe('Journal', () => {
  it('shows the empty state without entries', async () => {
    await renderJournal();

    expect(screen.getByText('Your words will live here')).toBeOnTheScreen();
  });

  it('highlights a match from deep inside the body', async () => {
    const services = await renderJournal({
      entries: [createEntry({ body: `${'word '.repeat(500)}José came by.` })],
    });

    await searchJournal(services, 'jose');

    expect(screen.getByText('José')).toHaveStyle({ backgroundColor: COLORS.light.searchMatch });
  });

  it('says when nothing matches', async () => {
    const services = await renderJournal({ entries: [createEntry()] });

    await searchJournal(services, 'lighthouse');

    expect(screen.getByText('Nothing matches')).toBeOnTheScreen();
  });

  it('combines the stage, loved one and mood filters', async () => {
    const lovedOne = createLovedOne();
    const moodLog = createMoodLog({ score: 2 });
    const fields = { stage: 'anger', lovedOneId: lovedOne.id, moodLogId: moodLog.id };
    await renderJournal({
      lovedOnes: [lovedOne],
      moodLogs: [moodLog],
      entries: [
        createEntry({ ...fields, title: 'Full match' }),
        ...Object.keys(fields).map((field) =>
          createEntry({ ...fields, [field]: null, title: 'Partial match' }),
        ),
      ],
    });

    await selectOption('Stage', 'Anger');
    await selectOption('Loved one', 'Margaret');
    await selectOption('Mood', 'Heavy');

    expect(screen.getByText(/match$/)).toHaveTextContent('Full match');
  });

  it('explains a pasted search over the limit', async () => {
    const services = await renderJournal({ entries: [createEntry()] });
    const distinctTerms = Array.from({ length: 2_000 }, (_, index) => 1_000 + index);

    await searchJournal(services, distinctTerms.join(' '));

    expect(
      screen.getByText('The search is 9,499 characters over the limit of 500.'),
    ).toBeOnTheScreen();
  });

  it('drops the filter on a loved one whose page is removed', async () => {
    const lovedOne = createLovedOne();
    await renderJournal({
      lovedOnes: [lovedOne],
      entries: [createEntry({ lovedOneId: lovedOne.id })],
    });
    await selectOption('Loved one', 'Margaret');
    await openDeepLink(`/loved-one/${lovedOne.id}`);

    await pressButton('Page options');
    await pressButton('Remove this page');
    await pressButton('Remove page');

    expect(screen.getByText('Entry body')).toBeOnTheScreen();
  });

  it('keeps an entry when its deletion is declined', async () => {
    await renderJournal({ entries: [createEntry({ body: 'Kept' })] });
    await pressButton(/^Kept/);
    await pressButton('Delete');

    await pressButton('Keep it');

    expect(screen.getByText('Kept')).toBeOnTheScreen();
  });
});

describe('the free history window', () => {
  const visibleEntry = createEntry({ entryDate: '2027-02-14', body: 'Day 30' });
  const hiddenEntry = createEntry({ entryDate: '2027-02-13', body: 'Day 31' });
  const entries = [visibleEntry, hiddenEntry];

  it('lists today and the 29 days before it', async () => {
    await renderJournal({ entries });

    expect(screen.getByText(/^Day/)).toHaveTextContent('Day 30');
  });

  it('counts the older entries', async () => {
    await renderJournal({ entries });

    expect(screen.getByText('1 older entry is safe')).toBeOnTheScreen();
  });

  it('does not look like a new journal when every entry is older', async () => {
    await renderJournal({ entries: [hiddenEntry] });

    expect(screen.getByText('Your words are still here')).toBeOnTheScreen();
  });

  it('lists older entries once the writer subscribes', async () => {
    const { billing } = await renderJournal({ entries });

    await runAction(() => billing.setMode('premium'));

    expect(screen.getByText('Day 31')).toBeOnTheScreen();
  });

  it.each(['/entry/', '/editor?id='])('hides an older entry from the link %s', async (path) => {
    await renderApp({ entries });

    await openDeepLink(path + hiddenEntry.id);

    expect(screen.getByText('This entry is safe on your phone')).toBeOnTheScreen();
  });
});
