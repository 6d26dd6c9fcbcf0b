import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { parse } from 'node:path';
import { test } from 'node:test';
import app from '../../app.json';
import { version } from '../../package.json';
import { colors } from '../../src/config/theme';
import { fromRoot, only, readText, readXml } from './files';

const MAIN = 'android/app/src/main';
const MANIFEST = `${MAIN}/AndroidManifest.xml`;
const manifest = readXml(MANIFEST);
const gradle = readText('android/app/build.gradle');
const activity = readText(`${MAIN}/java/app/cometry/MainActivity.kt`);

function resource(file: string, ...names: string[]): string {
  const selector = names.map(name => `[name="${name}"]`).join(' ');
  return only(readXml(`${MAIN}/res/${file}.xml`), selector).textContent;
}

/** One attribute of each manifest element of a kind, by the element's name. */
function declared(tag: string, attribute: string): Record<string, unknown> {
  return Object.fromEntries(
    [...manifest.querySelectorAll(tag)].map(element => [
      element.getAttribute('android:name'),
      element.getAttribute(attribute),
    ]),
  );
}

test('Android has the name, id and version of the app', () => {
  assert.equal(resource('values/strings', 'app_name'), app.displayName);
  assert.equal(activity.match(/getMainComponentName.*"(.+)"/)?.[1], app.name);
  assert.equal(gradle.match(/applicationId "(.+)"/)?.[1], 'app.cometry');
  assert.equal(gradle.match(/versionName "(.+)"/)?.[1], version);
});

test('Android asks for two permissions and drops four that libraries bring', () => {
  assert.deepEqual(declared('uses-permission', 'tools:node'), {
    'android.permission.INTERNET': null,
    'com.android.vending.BILLING': null,
    'android.permission.ACCESS_NOTIFICATION_POLICY': 'remove',
    'android.permission.ACCESS_WIFI_STATE': 'remove',
    'android.permission.FOREGROUND_SERVICE': 'remove',
    'android.permission.SCHEDULE_EXACT_ALARM': 'remove',
  });
});

test('Android neither backs up nor transfers any storage domain', () => {
  const application = only(manifest, 'application');
  assert.equal(application.getAttribute('android:allowBackup'), 'false');

  const reference = application.getAttribute('android:dataExtractionRules');
  const rules = readXml(`${MAIN}/res/${reference?.slice(1)}.xml`);
  const internal = ['root', 'file', 'database', 'sharedpref'];
  const domains = [
    'external',
    ...internal,
    ...internal.map(name => `device_${name}`),
  ];
  for (const route of ['cloud-backup', 'device-transfer']) {
    const excluded = [
      ...rules.querySelectorAll(`${route} > exclude[path="."]`),
    ];
    assert.deepEqual(
      new Set(excluded.map(rule => rule.getAttribute('domain'))),
      new Set(domains),
    );
  }
});

test('the Android WebView has metrics and Safe Browsing turned off', () => {
  assert.deepEqual(declared('application > meta-data', 'android:value'), {
    'android.webkit.WebView.EnableSafeBrowsing': 'false',
    'android.webkit.WebView.MetricsOptOut': 'true',
  });
});

test('the activity rotates freely without restarting', () => {
  const element = only(manifest, 'activity');
  const handled = element.getAttribute('android:configChanges')?.split('|');
  assert.equal(element.hasAttribute('android:screenOrientation'), false);
  assert.ok(handled?.includes('orientation') && handled.includes('screenSize'));
});

test('Android is always dark, in the colours of the theme', () => {
  const item = (name: string) => resource('values/styles', 'AppTheme', name);
  assert.equal(resource('values/colors', 'night'), colors.night);
  assert.equal(resource('values/colors', 'accent'), colors.accent);
  assert.equal(item('android:windowBackground'), '@color/night');
  assert.equal(item('android:windowLightStatusBar'), 'false');
  assert.match(
    readText(`${MAIN}/java/app/cometry/MainApplication.kt`),
    /setDefaultNightMode\(AppCompatDelegate\.MODE_NIGHT_YES\)/,
  );
});

test('Android has a launch screen both before and since version 12', () => {
  const item = (folder: string, name: string) =>
    resource(`${folder}/styles`, 'LaunchTheme', `android:window${name}`);
  assert.deepEqual(declared('activity', 'android:theme'), {
    '.MainActivity': '@style/LaunchTheme',
  });
  assert.equal(item('values', 'Background'), '@drawable/launch_screen');
  assert.equal(item('values-v31', 'SplashScreenBackground'), '@color/night');
  assert.equal(
    item('values-v31', 'SplashScreenAnimatedIcon'),
    '@drawable/launch_mark',
  );
});

test('MainActivity sets its theme and fragment factory before it is created', () => {
  const [beforeCreation] = activity.split('super.onCreate');
  assert.match(beforeCreation, /setTheme\(R\.style\.AppTheme\)/);
  assert.match(
    beforeCreation,
    /fragmentFactory = RNScreensFragmentFactory\(\)/,
  );
});

test('every Android resource that an XML file names exists', () => {
  const files = readdirSync(fromRoot(MAIN, 'res')).flatMap(folder =>
    readdirSync(fromRoot(MAIN, 'res', folder)).map(file => ({
      kind: folder.split('-')[0],
      path: `${MAIN}/res/${folder}/${file}`,
    })),
  );
  const defined = files.flatMap(({ kind, path }) =>
    kind === 'values'
      ? [...only(readXml(path), 'resources').children].map(
          value => `@${value.localName}/${value.getAttribute('name')}`,
        )
      : `@${kind}/${parse(path).name}`,
  );
  // Names that start with abc_ belong to AppCompat.
  const named = [MANIFEST, ...files.map(file => file.path)]
    .filter(path => path.endsWith('.xml'))
    .flatMap(path => readText(path).match(/@\w+\/(?!abc_)\w+/g) ?? []);

  assert.ok(named.length > 0);
  assert.deepEqual(
    named.filter(name => !defined.includes(name)),
    [],
  );
});

test('Gradle has the settings that storage, billing and the layout rely on', () => {
  const properties = readText('android/gradle.properties');
  assert.match(properties, /^newArchEnabled=true$/m);
  assert.match(properties, /^hermesEnabled=true$/m);
  assert.match(properties, /^edgeToEdgeEnabled=true$/m);
  assert.match(properties, /^openiapStore=play$/m);
});

test('an Android release is signed from the environment, never with the debug key', () => {
  const [signing, buildType] = gradle.match(/release \{[^}]*\}/g) ?? [];
  assert.ok(signing && buildType);
  for (const field of ['storePassword', 'keyAlias', 'keyPassword']) {
    assert.ok(signing.includes(`${field} System.getenv(`), field);
  }
  assert.match(buildType, /signingConfigs\.findByName\("release"\)/);
  assert.doesNotMatch(signing + buildType, /debug/);
});

test('Gradle builds the content before it bundles JavaScript', () => {
  assert.match(gradle, /def buildContent = [^}]*"run", "content:build"/);
  assert.match(
    gradle,
    /withType\(BundleHermesCTask\)[^}]*dependsOn\(buildContent\)/,
  );
});

test('Gradle packages the fonts and nothing else as Android assets', () => {
  assert.deepEqual(gradle.match(/assets\.srcDir.*/g), [
    'assets.srcDir(fontAssets)',
  ]);
  assert.deepEqual(gradle.match(/\b(from|into)\(.*/g), [
    'from(new File(projectRoot, "assets/fonts"))',
    'into(new File(fontAssets, "fonts"))',
  ]);
  assert.match(gradle, /named\("preBuild"\)[^}]*dependsOn\(stageFonts\)/);
});
