import { createSeededRuntime } from '@test/helpers/seeded-services';

import { saveMoodScore } from './mood-operations';

describe('saveMoodScore', () => {
  it('refuses a date before the window of the free plan', async () => {
    const runtime = await createSeededRuntime();

    await expect(saveMoodScore(runtime, { date: '2027-02-13', score: 3 })).rejects.toMatchObject({
      code: 'PremiumRequired',
    });
  });

  it.each([
    ['loaded', '2027-02-14'],
    ['premium', '2018-06-05'],
  ])('in billing mode %s stores a score for %s', async (billingMode, date) => {
    const runtime = await createSeededRuntime({ billingMode });

    await saveMoodScore(runtime, { date, score: 3 });

    expect(await runtime.database.queryRows('SELECT date, score FROM mood_logs')).toEqual([
      { date, score: 3 },
    ]);
  });
});
