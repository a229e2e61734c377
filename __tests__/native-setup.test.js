// Holds the two native projects against the libraries in use, since no test builds them.
import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import app from '../app.json';

const inProject = name => path.join(__dirname, '..', name);
const read = name => fs.readFileSync(inProject(name), 'utf8');

const deviceCode = fs
  .readdirSync(inProject('src/device'), { recursive: true })
  .filter(name => /(?<!\.web)\.js$/.test(name))
  .map(name => read(`src/device/${name}`))
  .join('\n');

const manifest = read('android/app/src/main/AndroidManifest.xml');
const gradle = read('android/app/build.gradle');
const properties = read('android/gradle.properties');
const activity = read(
  'android/app/src/main/java/com/cargotracker/MainActivity.kt',
);
const plist = read('ios/CargoTracker/Info.plist');
const podfile = read('ios/Podfile');
const sceneDelegate = read('ios/CargoTracker/SceneDelegate.swift');

const captures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);
const plistText = key =>
  captures(plist, new RegExp(`<key>${key}</key>\\s*<string>(.*)<`, 'g'))[0];

/** What each call in src/device needs from the two projects. */
const NEEDS = [
  {
    call: 'useCodeScanner',
    android: ['CAMERA'],
    ios: ['NSCameraUsageDescription'],
  },
  { call: 'launchImageLibrary', ios: ['NSPhotoLibraryUsageDescription'] },
  { call: 'Share.open', ios: ['NSPhotoLibraryAddUsageDescription'] },
  { call: 'Vibration.vibrate', android: ['VIBRATE'] },
  {
    call: 'NetInfo',
    android: ['INTERNET'],
    ios: ['NSLocalNetworkUsageDescription'],
  },
  {
    call: 'getCurrentPosition',
    android: ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'],
    ios: ['NSLocationWhenInUseUsageDescription'],
  },
].filter(({ call }) => deviceCode.includes(call));

const needed = platform => NEEDS.flatMap(need => need[platform] ?? []).sort();

describe('Android', () => {
  test('declares the permissions that the code needs, and no others', () => {
    const declared = captures(manifest, /"android\.permission\.(\w+)" \/>/g);
    expect(declared.sort()).toEqual(needed('android'));
    expect(declared).toEqual(
      expect.arrayContaining(captures(deviceCode, /ANDROID\.(\w+)/g)),
    );
  });

  test.each([
    [
      'VisionCamera_enableCodeScanner',
      /^true$/,
      'react-native-vision-camera/android/build.gradle',
    ],
    [
      'AsyncStorage_db_size_in_MB',
      /^\d{2,}$/,
      '@react-native-async-storage/async-storage/android/config.gradle',
    ],
  ])('sets %s, which the installed library reads', (name, value, script) => {
    expect(captures(properties, new RegExp(`^${name}=(.*)`, 'gm'))[0]).toMatch(
      value,
    );
    expect(read(`node_modules/${script}`)).toContain(name);
  });

  test('sets the fragment factory of react-native-screens before it restores state', () => {
    expect(activity).toMatch(
      /= RNScreensFragmentFactory\(\)\s+super\.onCreate/,
    );
    const [className] = captures(activity, /import (com\.swmansion\S+)/g);
    const source = `node_modules/react-native-screens/android/src/main/java/${className.replaceAll('.', '/')}.kt`;
    expect(read(source)).toContain('class RNScreensFragmentFactory');
  });

  test('does not restart when a hand scanner connects', () => {
    const [handled] = captures(manifest, /configChanges="(.*)"/g);
    expect(handled.split('|')).toEqual(
      expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation']),
    );
  });

  test('keeps its data out of backups and transfers', () => {
    expect(manifest).toContain('android:allowBackup="false"');
    const [rules] = captures(manifest, /dataExtractionRules="@(.*)"/g);
    expect(
      captures(
        read(`android/app/src/main/res/${rules}.xml`),
        /exclude domain="(\w+)"/g,
      ),
    ).toEqual(expect.arrayContaining(['file', 'database']));
  });

  test('never signs a release with the debug key', () => {
    expect(captures(gradle, /signingConfig (\S+)/g)).toEqual([
      'signingConfigs.release',
    ]);
    expect(gradle).not.toMatch(/Password ['"]|debug\.keystore/);
  });
});

describe('iOS', () => {
  test('gives a reason for each permission that the code needs, and no others', () => {
    const explained = captures(
      plist,
      /<key>(\w+UsageDescription)<\/key>\s*<string>\w/g,
    );
    expect(explained.sort()).toEqual(needed('ios'));
  });

  test('builds a handler for each permission that the code asks for', () => {
    const handlers = captures(
      podfile.match(/^setup_permissions.*/m)[0],
      /'(\w+)'/g,
    );
    const asked = captures(deviceCode, /\bIOS\.(\w+)/g).map(name =>
      name.replaceAll('_', ''),
    );
    expect(handlers.map(name => name.toUpperCase()).sort()).toEqual(
      asked.sort(),
    );
    expect(
      fs.readdirSync(inProject('node_modules/react-native-permissions/ios')),
    ).toEqual(expect.arrayContaining(handlers));
  });

  test('configures its pods', () => {
    expect(podfile).toContain('react-native-permissions/scripts/setup.rb');
    expect(podfile).toContain('$VCEnableLocation = false');
    expect(podfile).toContain(
      "['IPHONEOS_DEPLOYMENT_TARGET'] = min_ios_version_supported",
    );
  });

  test('starts from a scene delegate that is compiled in', () => {
    expect(plistText('UISceneDelegateClassName')).toBe(
      '$(PRODUCT_MODULE_NAME).SceneDelegate',
    );
    expect(sceneDelegate).toContain('appDelegate.window = window');
    expect(read('ios/CargoTracker.xcodeproj/project.pbxproj')).toContain(
      'SceneDelegate.swift in Sources */,',
    );
  });

  test('allows plain HTTP on local networks only', () => {
    expect(plist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
    expect(plist).toMatch(/NSAllowsLocalNetworking<\/key>\s*<true\/>/);
  });

  test('has an icon that the App Store takes', async () => {
    const icon = inProject(
      'ios/CargoTracker/Images.xcassets/AppIcon.appiconset/icon.png',
    );
    expect(await sharp(icon).metadata()).toMatchObject({
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  });
});

test('both projects start the registered app under its name, in the light look', () => {
  const resource = name => read(`android/app/src/main/res/values/${name}.xml`);
  expect(activity).toContain(`getMainComponentName(): String = "${app.name}"`);
  expect(sceneDelegate).toContain(`withModuleName: "${app.name}"`);
  expect(resource('strings')).toContain(`>${app.displayName}<`);
  expect(plistText('CFBundleDisplayName')).toBe(app.displayName);
  expect(resource('styles')).toContain('Theme.AppCompat.Light');
  expect(plistText('UIUserInterfaceStyle')).toBe('Light');
});
