import { screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';

import { backgroundApp, LOCK_TITLE } from '@test/helpers/lock-actions';
import { launchApp, restartApp } from '@test/helpers/render-app';
import { openLovedOnePage, renderLovedOnePage } from '@test/helpers/render-memorial';
import { pressButton, pressControl, runAction, setAppState } from '@test/helpers/user-actions';
import { createVoiceRuntime, recordTake } from '@test/helpers/voice';
import { advanceRecording, openRecorder, renderRecording } from '@test/helpers/voice-actions';

/** Launches the app in the review of a 4-second take and a 9-second take. */
async function renderTwoTakes() {
  const services = await renderRecording(4);
  await pressButton('Record again');
  await advanceRecording(services, 9);
  await pressButton('Done');
}

describe('voice recorder', () => {
  it('stops at five minutes and keeps the take', async () => {
    const { audioRecorder } = await renderRecording(300);

    expect(audioRecorder.recording.state).toBe('stopped');
    expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: '0:00 of 5:00' });
  });

  it('continues the same take after a call', async () => {
    const services = await renderRecording(4);
    services.audioRecorder.recording.pauseRecording();
    await advanceRecording(services, 30);

    await pressButton('Resume');
    await advanceRecording(services, 3);

    expect(screen.getByRole('timer')).toHaveTextContent(/Recording0:07/);
  });

  it('saves the earlier take after recording again', async () => {
    await renderTwoTakes();

    await pressControl('radio', 'Take 1');
    await pressButton('Save Take 1');
    await pressButton('Keep only Take 1');

    expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: '0:00 of 0:04' });
    expect(screen.queryByText('Unsaved voice note')).toBeNull();
  });

  it('saves both takes when the writer keeps both', async () => {
    await renderTwoTakes();

    await pressButton('Save Take 2');
    await pressButton('Keep both');

    expect(screen.getAllByRole('button', { name: 'Play voice note' })).toHaveLength(2);
    expect(screen.queryByText('Unsaved voice note')).toBeNull();
  });

  it('keeps a take in progress when the sheet closes', async () => {
    await renderRecording(4);

    await pressButton('Close');

    expect(screen.getByRole('button', { name: /Unsaved voice note/ })).toHaveTextContent(/0:04/);
  });

  it('offers a take after the app is killed in the background', async () => {
    const services = await renderRecording(4);

    await setAppState('background');
    await restartApp(services);
    await openLovedOnePage();

    expect(screen.getByRole('button', { name: /Unsaved voice note/ })).toHaveTextContent(/0:04/);
  });

  it('does not record behind the lock', async () => {
    const services = await renderRecording(4, { settings: { lockEnabled: true } });
    services.authenticator.result = 'cancel';

    await backgroundApp(services, 60_000);

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
    expect(services.audioRecorder.recording.state).toBe('stopped');
  });

  it('deletes a take after confirmation', async () => {
    const { fileSystem } = await renderRecording(4);
    await pressButton('Done');

    await pressButton('Discard');
    await pressButton('Discard');

    expect(fileSystem.listFileUris()).toEqual([]);
    expect(screen.getByRole('button', { name: 'Record' })).toBeOnTheScreen();
  });

  it('explains denied microphone access and opens the system settings', async () => {
    const { audioRecorder } = await renderLovedOnePage();
    audioRecorder.isPermissionGranted = false;
    await openRecorder();

    await pressButton('Record');
    expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
    await pressButton('Open settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('does not record when access is granted after the sheet closed', async () => {
    const { audioRecorder } = await renderLovedOnePage();
    let resolvePermission;
    audioRecorder.requestPermission = () => new Promise((resolve) => (resolvePermission = resolve));
    await openRecorder();
    await pressButton('Record');

    await pressButton('Close');
    await runAction(() => resolvePermission(true));

    expect(audioRecorder.recording).toBeNull();
  });

  it('opens the Paywall on Save after a lapse and keeps the take', async () => {
    const runtime = await createVoiceRuntime({ billingMode: 'lapsed' });
    runtime.entitlementStore.setState({ isPremium: true });
    await recordTake(runtime, 4);
    await launchApp(runtime);
    await openLovedOnePage();
    await pressButton(/Unsaved voice note/);

    await pressButton('Save voice note');

    expect(screen.getByRole('button', { name: /Restore/ })).toBeOnTheScreen();
    expect(runtime.fileSystem.listFileUris()).toHaveLength(1);
  });
});
