import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { excludeFromCloudBackup } from './device-backup-exclusion';

const mockNativeModule = { excludeDirectory: jest.fn() };

jest.mock('expo', () => ({
  requireNativeModule: jest.fn((name) => ({ BackupExclusion: mockNativeModule })[name]),
}));

if (Platform.OS === 'ios') {
  it('flags the directory', async () => {
    await excludeFromCloudBackup('file:///Documents/journal/');

    expect(mockNativeModule.excludeDirectory).toHaveBeenCalledWith('file:///Documents/journal/');
  });

  it('rejects when the flag cannot be set', async () => {
    mockNativeModule.excludeDirectory.mockRejectedValueOnce(new Error('No such file'));

    await expect(excludeFromCloudBackup('file:///missing/')).rejects.toThrow('No such file');
  });
} else {
  it('does not load the iOS-only module', async () => {
    await excludeFromCloudBackup('file:///files/journal/');

    expect(requireNativeModule).not.toHaveBeenCalled();
  });
}
