import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';

const load = createRequire(import.meta.url);
const { XML } = load('expo/config-plugins');
const plist = load('@expo/plist').default;

const project = mkdtempSync(join(tmpdir(), 'prebuild-'));
afterAll(() => rmSync(project, { recursive: true }));

const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const run = (tool, ...parameters) =>
  execFileSync(resolve('node_modules/.bin', tool), parameters, { cwd: project, env, stdio: 'pipe' });
const autolinking = (command, platform) =>
  JSON.parse(run('expo-modules-autolinking', command, '--platform', platform, '--json'));
const read = (path) => readFileSync(resolve(project, path), 'utf8');
const readXml = (path) => XML.parseXMLAsync(read(path));

for (const name of ['app.json', 'package.json', 'assets', 'modules']) {
  cpSync(name, join(project, name), { recursive: true });
}
symlinkSync(resolve('node_modules'), join(project, 'node_modules'));
run('expo', 'prebuild', '--no-install');

describe('the Android project', async () => {
  const { manifest } = await readXml('android/app/src/main/AndroidManifest.xml');
  const [application] = manifest.application;
  const libraries = autolinking('resolve', 'android').modules.flatMap(({ projects }) => projects);

  test('links our module', () => {
    const classes = libraries.flatMap(({ modules }) => modules.map(({ classifier }) => classifier));
    expect(classes).toContain('app.pilotlight.link.PanelLinkModule');
  });

  test('allows http, turns with the phone, and gives Back to React Navigation', () => {
    expect(application.$['android:usesCleartextTraffic']).toBe('true');
    expect(application.$['android:enableOnBackInvokedCallback']).toBe('false');
    expect(application.activity[0].$['android:screenOrientation']).toBe('unspecified');
  });

  test('keeps its data out of backups and transfers', async () => {
    expect(application.$['android:allowBackup']).toBe('false');
    const resource = application.$['android:dataExtractionRules'].slice(1);
    const rules = (await readXml(`android/app/src/main/res/${resource}.xml`))['data-extraction-rules'];
    const domains = ['root', 'file', 'database', 'sharedpref', 'external'];
    const nothing = [{ exclude: domains.map((domain) => ({ $: { domain, path: '.' } })) }];
    expect(rules).toEqual({ 'cloud-backup': nothing, 'device-transfer': nothing });
  });

  test("holds only the documented permissions once its libraries' are merged in", async () => {
    const { dependencies } = autolinking('react-native-config', 'android');
    const manifests = await Promise.all(
      [...libraries, ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? [])]
        .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
        .filter(existsSync)
        .map(async (path) => (await readXml(path)).manifest),
    );
    const entries = [manifest, ...manifests].flatMap((each) => each['uses-permission'] ?? []);
    const nameOf = ({ $ }) => $['android:name'].replace('android.permission.', '');
    const blocked = entries.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
    const held = entries.map(nameOf).filter((name) => !blocked.includes(name));

    const rows = readFileSync('docs/developers/building.md', 'utf8').matchAll(/^\| Android +\| `(\w+)`/gm);
    expect(held).toContain('INTERNET');
    expect(new Set(held)).toEqual(new Set([...rows].map(([, name]) => name)));
  });

  test('has a themed icon and a dark splash', () => {
    expect(read('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome');
    expect(read('android/app/src/main/res/values-night/colors.xml')).toContain('splashscreen_background');
  });
});

describe('the iOS project', () => {
  const info = plist.parse(read('ios/Pilotlight/Info.plist'));
  const usages = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  const strings = (language) => read(`ios/Pilotlight/Supporting/${language}.lproj/InfoPlist.strings`);

  test('links our module', () => {
    const ours = autolinking('resolve', 'apple').modules.find((each) => each.packageName === 'panel-link');
    expect(ours).toMatchObject({ pods: [{ podName: 'PanelLink' }], modules: [{ class: 'PanelLinkModule' }] });
  });

  test('allows http and pinned certificates, with no second key that would cancel that', () => {
    expect(info.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
  });

  test('starts from a scene, without which iOS 27 ends it at launch', () => {
    const { UISceneConfigurations: scenes } = info.UIApplicationSceneManifest;
    expect(scenes.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
    expect(read('ios/Pilotlight/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
    expect(read('ios/Pilotlight/AppDelegate.swift')).not.toContain('UIWindow(frame:');
  });

  test('turns every way on phones and tablets', () => {
    expect(info.UISupportedInterfaceOrientations).toHaveLength(4);
    expect(info['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });

  test('asks for three permissions and no entitlement', () => {
    expect(usages).toEqual([
      'NSFaceIDUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
    ]);
    expect(plist.parse(read('ios/Pilotlight/Pilotlight.entitlements'))).toEqual({});
  });

  test.each(usages)('gives %s in English and Simplified Chinese', (key) => {
    expect(strings('en')).toContain(info[key]);
    expect(strings('zh-Hans')).toMatch(new RegExp(`${key}"? = ".*\\p{Script=Han}`, 'u'));
  });
});
