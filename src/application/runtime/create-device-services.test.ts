import { openDatabaseAsync } from 'expo-sqlite';

import { resetDisk } from '@test/mocks/expo-file-system.mock';

import { createDeviceServices } from './create-device-services';

const mockExcludeDirectory = jest.fn();

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: () => ({ excludeDirectory: mockExcludeDirectory, addListener: jest.fn() }),
}));
jest.mock('expo-file-system', () =>
  jest.requireActual('@test/mocks/expo-file-system.mock').loadExpoFileSystem(),
);
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-audio', () => ({ RecordingPresets: {} }));
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));

beforeEach(() => {
  resetDisk();
  openDatabaseAsync.mockReset();
});

describe('openSqlConnection', () => {
  it('creates and excludes the journal directory before it opens the database', async () => {
    const { fileSystem, openSqlConnection } = createDeviceServices();
    const calls = [];
    fileSystem.createDirectory = async (uri) => calls.push(['create', uri]);
    mockExcludeDirectory.mockImplementationOnce(async (uri) => calls.push(['exclude', uri]));
    openDatabaseAsync.mockImplementation(async (_name, _options, uri) => calls.push(['open', uri]));

    await openSqlConnection();

    const expectedUri = `${fileSystem.documentDirectoryUri}/journal`;
    expect(calls).toEqual([
      ['create', expectedUri],
      ['exclude', expectedUri],
      ['open', expectedUri],
    ]);
  });

  it('does not open the database when the exclusion fails', async () => {
    mockExcludeDirectory.mockRejectedValueOnce(new Error('Exclusion failed'));

    await expect(createDeviceServices().openSqlConnection()).rejects.toThrow('Exclusion failed');
    expect(openDatabaseAsync).not.toHaveBeenCalled();
  });
});
