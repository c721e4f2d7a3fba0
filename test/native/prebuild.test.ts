import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig, IOSConfig, XML } from 'expo/config-plugins';

import { listSourceEntries, PROJECT_DIRECTORY } from './project-directory';
import { version } from '../../package.json';

let outputDirectory;

function readText(relativePath) {
  return readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

function readAndroidXml(relativePath) {
  return XML.parseXMLAsync(readText(`android/app/src/main/${relativePath}`));
}

function readPlist(relativePath) {
  return plist.parse(readText(`ios/Rosemary/${relativePath}`));
}

// Prebuild writes android/ and ios/ and can edit package.json, so it runs on a copy.
beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'rosemary-prebuild-'));
  for (const { name } of listSourceEntries()) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('Android', () => {
  let manifest;

  function listPermissions({ isRemoved }) {
    return manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  }

  beforeAll(async () => {
    ({ manifest } = await readAndroidXml('AndroidManifest.xml'));
  });

  it('requests only the permissions in use', () => {
    expect(listPermissions({ isRemoved: false })).toEqual([
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECORD_AUDIO',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'com.android.vending.BILLING',
    ]);
  });

  it('has an adaptive icon with a monochrome layer', async () => {
    const icon = await readAndroidXml('res/mipmap-anydpi-v26/ic_launcher.xml');

    expect(Object.keys(icon['adaptive-icon'])).toEqual([
      '$',
      'background',
      'foreground',
      'monochrome',
    ]);
  });

  it.each([
    ['values', '#F4F2EB'],
    ['values-night', '#111714'],
  ])('sets the splash background in %s to %s', async (directory, expectedColor) => {
    const { resources } = await readAndroidXml(`res/${directory}/colors.xml`);

    expect(resources.color).toContainEqual({
      $: { name: 'splashscreen_background' },
      _: expectedColor,
    });
  });

  it('removes the unused permissions that libraries declare', () => {
    expect(listPermissions({ isRemoved: true })).toEqual([
      'ACCESS_NOTIFICATION_POLICY',
      'CAMERA',
      'FOREGROUND_SERVICE_DATA_SYNC',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'SCHEDULE_EXACT_ALARM',
      'SYSTEM_ALERT_WINDOW',
      'USE_FULL_SCREEN_INTENT',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('disables backup and references the backup rules', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it('excludes each data domain from cloud backup and leaves device transfer on', async () => {
    const domains = ['root', 'file', 'database', 'sharedpref', 'external'];

    expect(await readAndroidXml('res/xml/data_extraction_rules.xml')).toEqual({
      'data-extraction-rules': {
        'cloud-backup': [{ exclude: domains.map((domain) => ({ $: { domain, path: '.' } })) }],
      },
    });
  });

  it("includes the reminder's status bar icon", async () => {
    const { vector } = await readAndroidXml('res/drawable/ic_notification.xml');

    expect(vector.path).toHaveLength(6);
  });

  it('disables remote updates', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });

  it('declares the widget receiver without exporting it', () => {
    const receiver = manifest.application[0].receiver.find(
      ({ $ }) => $['android:name'] === '.widget.PromptWidget',
    );

    expect(receiver).toMatchObject({
      $: { 'android:exported': 'false' },
      'meta-data': [{ $: { 'android:resource': '@xml/widgetprovider_promptwidget' } }],
    });
  });

  it('makes the widget resizable, with a preview and an update every 30 minutes', async () => {
    const providerXml = await readAndroidXml('res/xml/widgetprovider_promptwidget.xml');

    expect(providerXml['appwidget-provider'].$).toMatchObject({
      'android:resizeMode': 'horizontal|vertical',
      'android:previewImage': '@drawable/promptwidget_preview',
      'android:updatePeriodMillis': '1800000',
    });
  });

  it.each([
    'java/app/rosemary/journal/widget/PromptWidget.java',
    'res/drawable/promptwidget_preview.png',
    'assets/fonts/DMMono_400Regular.ttf',
    'assets/fonts/Newsreader_400Regular.ttf',
  ])('includes the widget file %s', (relativePath) => {
    expect(existsSync(path.join(outputDirectory, 'android/app/src/main', relativePath))).toBe(true);
  });

  it("resolves Notifee's core from the extra Maven repository", () => {
    const { value } = AndroidConfig.Properties.parsePropertiesFile(
      readText('android/gradle.properties'),
    ).find(({ key }) => key === 'android.extraMavenRepos');
    const repositoryDirectory = path.join(outputDirectory, 'android/app', JSON.parse(value)[0].url);

    expect(existsSync(path.join(repositoryDirectory, 'app/notifee/core'))).toBe(true);
  });
});

describe('iOS', () => {
  it('takes its version from package.json', () => {
    expect(readPlist('Info.plist').CFBundleShortVersionString).toBe(version);
  });

  it('follows the system appearance', () => {
    expect(readPlist('Info.plist').UIUserInterfaceStyle).toBe('Automatic');
  });

  it('registers the URL scheme', () => {
    expect(readPlist('Info.plist').CFBundleURLTypes[0].CFBundleURLSchemes).toContain('rosemary');
  });

  it('describes only the permissions in use, with no library default text', () => {
    const usageEntries = Object.entries(readPlist('Info.plist')).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(usageEntries)).toEqual({
      NSFaceIDUsageDescription: expect.stringContaining('open your journal'),
      NSMicrophoneUsageDescription: expect.stringContaining('record a voice note'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('photos you choose'),
    });
  });

  it.each(['UIBackgroundModes', 'UIFileSharingEnabled', 'RCTAsyncStorageExcludeFromBackup'])(
    'leaves %s at its default',
    (key) => {
      expect(readPlist('Info.plist')).not.toHaveProperty(key);
    },
  );

  it('declares no tracking and no data collection', () => {
    expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it.each([
    ['NSPrivacyAccessedAPICategoryFileTimestamp', ['C617.1', '3B52.1']],
    ['NSPrivacyAccessedAPICategoryDiskSpace', ['E174.1']],
    ['NSPrivacyAccessedAPICategorySystemBootTime', ['35F9.1']],
    ['NSPrivacyAccessedAPICategoryUserDefaults', ['CA92.1', '1C8F.1']],
  ])('declares its reasons for %s', (category, expectedReasons) => {
    expect(readPlist('PrivacyInfo.xcprivacy').NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: category,
      NSPrivacyAccessedAPITypeReasons: expectedReasons,
    });
  });

  it('has no iCloud or push entitlement', () => {
    const entitlementKeys = Object.keys(readPlist('Rosemary.entitlements'));

    expect(entitlementKeys.filter((key) => /icloud|ubiquity|aps-/.test(key))).toEqual([]);
  });

  it('disables remote updates', () => {
    expect(readPlist('Supporting/Expo.plist').EXUpdatesEnabled).toBe(false);
  });
});

describe('the iOS widget extension', () => {
  let project;

  function getReleaseSettings(targetName) {
    return IOSConfig.Target.getXCBuildConfigurationFromPbxproj(project, {
      targetName,
      buildConfiguration: 'Release',
    }).buildSettings;
  }

  beforeAll(() => {
    project = IOSConfig.XcodeUtils.getPbxproj(outputDirectory);
  });

  it('is embedded in the app', () => {
    expect(readText('ios/Rosemary.xcodeproj/project.pbxproj')).toContain(
      'PromptWidget.appex in Embed Foundation Extensions',
    );
  });

  it('is a WidgetKit extension', () => {
    const infoPath = IOSConfig.XcodeUtils.unquote(
      getReleaseSettings('PromptWidget').INFOPLIST_FILE,
    );

    expect(plist.parse(readText(`ios/${infoPath}`)).NSExtension).toEqual({
      NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
    });
  });

  it("has the app's version, minimum iOS and identifier prefix", () => {
    expect(getReleaseSettings('PromptWidget')).toMatchObject({
      IPHONEOS_DEPLOYMENT_TARGET: getReleaseSettings('Rosemary').IPHONEOS_DEPLOYMENT_TARGET,
      MARKETING_VERSION: version,
      PRODUCT_BUNDLE_IDENTIFIER: 'app.rosemary.journal.widget',
    });
  });

  it.each(['Rosemary', 'PromptWidget'])('grants the App Group to the target %s', (targetName) => {
    const entitlementsPath = IOSConfig.XcodeUtils.unquote(
      getReleaseSettings(targetName).CODE_SIGN_ENTITLEMENTS,
    );

    expect(plist.parse(readText(`ios/${entitlementsPath}`))).toMatchObject({
      'com.apple.security.application-groups': ['group.app.rosemary.journal'],
    });
  });
});
