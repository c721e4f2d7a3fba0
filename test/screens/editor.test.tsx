import { fireEvent, screen } from '@testing-library/react-native';

import { createEntries, createEntry, createLovedOne } from '@test/helpers/records';
import { renderApp, restartApp } from '@test/helpers/render-app';
import {
  openTab,
  pickDateTime,
  pressButton,
  runAction,
  selectOption,
  startEntry,
  typeText,
  writeEntry,
} from '@test/helpers/user-actions';

describe('the editor', () => {
  it('saves the title, mood, stage and loved one', async () => {
    await renderApp({ lovedOnes: [createLovedOne()] });
    await startEntry('I wore it today.');
    await typeText('Title', 'Her coat');
    await selectOption('Mood', 'Heavy');
    await selectOption('Stage', 'Unsure');
    await selectOption('Loved one', 'Margaret');

    await pressButton('Save');
    await openTab('Journal');

    expect(
      screen.getByLabelText(/^Her coat, I wore it today., Heavy, Unsure, Margaret/),
    ).toBeOnTheScreen();
  });

  it('returns to the entry with its edited text', async () => {
    await renderApp({ entries: [createEntry({ body: 'Original' })] });
    await openTab('Journal');
    await pressButton(/^Original/);
    await pressButton('Edit');

    await typeText('Entry text', 'Edited');
    await pressButton('Save');

    expect(screen.getByText('Edited')).toBeOnTheScreen();
  });

  it('saves once on a double tap', async () => {
    const { sqlConnection } = await renderApp();
    await startEntry('Once');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await runAction(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(await sqlConnection.queryRows('SELECT body FROM entries')).toEqual([{ body: 'Once' }]);
  });

  it('asks for words when the body is blank', async () => {
    await renderApp();

    await writeEntry(' \n ');

    expect(screen.getByText('Write a few words first. One line is enough.')).toBeOnTheScreen();
  });

  it('keeps and explains a pasted text over the limit', async () => {
    await renderApp();

    await writeEntry('a'.repeat(20_250));

    expect(
      screen.getByText('This entry is 250 characters over the limit of 20,000.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Entry text').props.value).toHaveLength(20_250);
  });

  it('shows a counter near the limit', async () => {
    await renderApp();

    await startEntry('a'.repeat(18_000));

    expect(screen.getByText('Entry: 18,000 of 20,000')).toBeOnTheScreen();
  });

  it('says that the quota is used before the writer starts', async () => {
    await renderApp({ entries: createEntries(20) });

    await pressButton('Write');

    expect(screen.getByText('No free entries left this month')).toBeOnTheScreen();
  });
});

describe('the entry date', () => {
  it.each([
    ['accepts the earliest visible date', '2027-02-14', 'Sun, Feb 14'],
    ['refuses a date that the plan hides', '2027-02-13', 'Mon, Mar 15'],
    ['refuses a future date', '2027-03-16', 'Mon, Mar 15'],
  ])('%s', async (_description, pickedDate, expectedText) => {
    await renderApp();
    await pressButton('Write');

    await pickDateTime(/^Entry date/, pickedDate);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('moves to yesterday in one tap at 03:59', async () => {
    await renderApp({ now: '2027-03-15T03:59:00Z' });
    await pressButton('Write');

    await pressButton('Yesterday');

    expect(screen.getByText('Sun, Mar 14')).toBeOnTheScreen();
  });

  it('does not offer yesterday at 04:00', async () => {
    await renderApp({ now: '2027-03-15T04:00:00Z' });

    await pressButton('Write');

    expect(screen.queryByRole('button', { name: 'Yesterday' })).toBeNull();
  });

  it('keeps its Auckland date in Los Angeles', async () => {
    const services = await renderApp({
      now: '2027-03-16T09:00:00+13:00',
      timeZone: 'Pacific/Auckland',
    });
    await writeEntry('Before the flight');

    services.clock.timeZone = 'America/Los_Angeles';
    await restartApp(services);
    await openTab('Journal');

    expect(screen.getByText('Mar 16')).toBeOnTheScreen();
  });
});
