import { groupMemoryRows } from './memory-rows';

it('packs consecutive photos into rows and keeps the order of the items', () => {
  const items = ['photo', 'photo', 'photo', 'voice', 'text', 'photo'].map((kind, id) => ({
    kind,
    id,
  }));

  const rows = groupMemoryRows(items, 2);

  expect(rows.map((row) => row.photos?.map(({ id }) => id) ?? row.type)).toEqual([
    [0, 1],
    [2],
    'voice',
    'text',
    [5],
  ]);
});
