import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from './project-directory';

function resolveLinkedPackages(platform) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', platform, '--json'],
    { cwd: PROJECT_DIRECTORY, encoding: 'utf8' },
  );
  return new Map(JSON.parse(output).modules.map((entry) => [entry.packageName, entry]));
}

const linkedPackages = {};

beforeAll(() => {
  linkedPackages.apple = resolveLinkedPackages('apple');
  linkedPackages.android = resolveLinkedPackages('android');
});

it.each([
  ['backup-exclusion', 'BackupExclusion'],
  ['device-clock', 'DeviceClock'],
  ['store-billing', 'StoreBilling'],
])('links modules/%s on iOS under the name %s', (packageName, moduleName) => {
  const { pods, modules } = linkedPackages.apple.get(packageName);
  const sourcePath = path.join(pods[0].podspecDir, `${modules[0].class}.swift`);

  expect(readFileSync(sourcePath, 'utf8')).toContain(`Name("${moduleName}")`);
});

it.each([
  ['device-clock', 'DeviceClock'],
  ['store-billing', 'StoreBilling'],
])('links modules/%s on Android under the name %s', (packageName, moduleName) => {
  const [{ sourceDir, modules }] = linkedPackages.android.get(packageName).projects;
  const classPath = modules[0].classifier.replaceAll('.', '/');
  const sourcePath = path.join(sourceDir, `src/main/java/${classPath}.kt`);

  expect(readFileSync(sourcePath, 'utf8')).toContain(`Name("${moduleName}")`);
});

// Without its native module, ExtensionStorage discards every write and reports no error.
it("links the widget's storage module on iOS", () => {
  expect(linkedPackages.apple.get('@bacons/apple-targets').modules).toMatchObject([
    { class: 'ExtensionStorageModule' },
  ]);
});

describe.each(['apple', 'android'])('%s', (platform) => {
  it.each(['expo-updates', 'expo-insights'])('does not link %s', (packageName) => {
    expect(linkedPackages[platform].has(packageName)).toBe(false);
  });
});
