import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/helpers/user-actions';
import { renderRecording } from '@test/helpers/voice-actions';

describe('acceptance check 7: premium voice note', () => {
  it('lists a 10 s recording with a duration of 10 and plays it back', async () => {
    const { audioPlayer, sqlConnection } = await renderRecording(10);

    await pressButton('Done');
    await pressButton('Save voice note');

    expect(screen.getByText('0:10')).toBeOnTheScreen();
    expect(await sqlConnection.queryRows('SELECT kind, duration_sec FROM memory_items')).toEqual([
      { kind: 'voice', duration_sec: 10 },
    ]);

    await pressButton('Play voice note');

    expect(audioPlayer.playbacks).toMatchObject([{ state: 'playing', durationSec: 10 }]);
    expect(screen.getByRole('button', { name: 'Pause voice note' })).toBeOnTheScreen();
  });
});
