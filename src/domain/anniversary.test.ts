import { createLovedOne } from '@test/helpers/records';

import { listAnniversaries } from './anniversary';

function listYearAnniversaries(lifeDates, startYear, endYear = startYear) {
  const lovedOne = createLovedOne(lifeDates);
  const range = { startDate: `${startYear}-01-01`, endDate: `${endYear}-12-31` };
  return listAnniversaries([lovedOne], [{ lovedOneId: lovedOne.id }], range).map(
    ({ kind, date }) => `${kind} ${date}`,
  );
}

describe('listAnniversaries', () => {
  it('moves February 29 to February 28 only in common years', () => {
    expect(listYearAnniversaries({ birthDate: '1952-02-29' }, 2027, 2029)).toEqual([
      'birth 2027-02-28',
      'birth 2028-02-29',
      'birth 2029-02-28',
    ]);
  });

  it('sorts both kinds by date', () => {
    const lifeDates = { birthDate: '1951-11-04', deathDate: '2025-03-02' };

    expect(listYearAnniversaries(lifeDates, 2027)).toEqual([
      'death 2027-03-02',
      'birth 2027-11-04',
    ]);
  });

  it('starts one year after the death', () => {
    expect(listYearAnniversaries({ deathDate: '2027-03-15' }, 2026, 2028)).toEqual([
      'death 2028-03-15',
    ]);
  });

  it('merges a birth and a death on the same day', () => {
    const lifeDates = { birthDate: '2026-06-01', deathDate: '2026-06-01' };

    expect(listYearAnniversaries(lifeDates, 2027)).toEqual(['death 2027-06-01']);
  });

  it('lists nothing for a loved one without dates', () => {
    expect(listYearAnniversaries({}, 2027)).toEqual([]);
  });
});
