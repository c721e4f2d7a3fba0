import { parseSearchTerms } from '@/domain/search';
import { createEntries, createEntry } from '@test/helpers/records';
import { createSeededRuntime } from '@test/helpers/seeded-services';

import { listTimelinePage } from './timeline-repository';

const BODIES = [
  'José called',
  'Мама пела',
  'Mom’s garden',
  '今天我想妈妈了',
  '100% sure',
  'She said “no”',
  'Straße in Łódź',
];

describe('listTimelinePage', () => {
  it.each([
    ['jose', ['José called']],
    ['JOSE\u0301', ['José called']],
    ['мама', ['Мама пела']],
    ["mom's", ['Mom’s garden']],
    ['妈妈', ['今天我想妈妈了']],
    ['%', ['100% sure']],
    ['"no"', ['She said “no”']],
    ['  lodz   strasse ', ['Straße in Łódź']],
    ['jose garden', []],
    ['_', []],
    ["' OR 1=1 --", []],
  ])('searches for %j', async (query, expectedExcerpts) => {
    const { database } = await createSeededRuntime({
      entries: BODIES.map((body) => createEntry({ body })),
    });

    const page = await listTimelinePage(database, { searchTerms: parseSearchTerms(query) });

    expect(page.entries.map((entry) => entry.excerpt)).toEqual(expectedExcerpts);
  });

  it('searches titles', async () => {
    const { database } = await createSeededRuntime({
      entries: [createEntry({ title: 'Her coat' }), createEntry()],
    });

    const page = await listTimelinePage(database, { searchTerms: ['coat'] });

    expect(page.entries).toMatchObject([{ title: 'Her coat' }]);
  });

  it('pages through entries with equal timestamps without gaps or repeats', async () => {
    const entries = createEntries(45, { createdAt: '2027-03-15T09:00:00.000Z' });
    const { database } = await createSeededRuntime({ entries });

    const firstPage = await listTimelinePage(database, {});
    const secondPage = await listTimelinePage(database, {}, firstPage.nextCursor);

    const listedIds = [...firstPage.entries, ...secondPage.entries].map(({ id }) => id);
    expect(listedIds.sort()).toEqual(entries.map(({ id }) => id).sort());
    expect(secondPage.nextCursor).toBeNull();
  });
});
