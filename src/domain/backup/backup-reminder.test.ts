import { canShowBackupReminder } from './backup-reminder';

it.each([
  [{}, true],
  [{ lastBackupOn: '2027-02-16' }, false],
  [{ lastBackupOn: '2027-02-15' }, true],
  [{ shownOn: '2027-03-15' }, true],
  [{ shownOn: '2027-03-14' }, false],
  [{ shownOn: '2027-03-15', dismissedOn: '2027-03-15' }, false],
  [{ shownOn: '2027-02-15', dismissedOn: '2027-02-15' }, true],
])('on 2027-03-15 with the history %j returns %s', (history, expected) => {
  const emptyHistory = { lastBackupOn: null, shownOn: null, dismissedOn: null };

  expect(canShowBackupReminder({ ...emptyHistory, ...history }, '2027-03-15')).toBe(expected);
});
