import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { test } from 'node:test';
import app from '../../app.json';
import { version } from '../../package.json';
import { colors } from '../../src/config/theme';
import {
  fromRoot,
  only,
  readJson,
  readPlist,
  readText,
  readXml,
} from './files';
import { filesIn, objectsOf, pathOf, project } from './xcodeProject';

interface ColorSet {
  colors: [{ color: { components: Record<string, string> } }];
}

const APP = 'ios/Cometry';
const info = readPlist(`${APP}/Info.plist`);

test('iOS has the name of the app and starts its root component', () => {
  const scene = readText(`${APP}/SceneDelegate.swift`);
  assert.equal(info.CFBundleDisplayName, app.displayName);
  assert.equal(scene.match(/withModuleName: "(.+)"/)?.[1], app.name);
});

for (const name of ['Debug', 'Release']) {
  test(`the iOS ${name} build is for phones and tablets, and numbered like Android's`, () => {
    const settings = objectsOf('XCBuildConfiguration').find(
      each => each.name === name && each.buildSettings?.INFOPLIST_FILE,
    )?.buildSettings;
    const gradle = readText('android/app/build.gradle');
    assert.ok(settings);
    assert.equal(settings.PRODUCT_BUNDLE_IDENTIFIER, 'app.cometry');
    assert.equal(settings.TARGETED_DEVICE_FAMILY, '1,2');
    assert.equal(settings.DEVELOPMENT_TEAM, '$(COMETRY_APPLE_TEAM_ID)');
    assert.equal(settings.MARKETING_VERSION, version);
    assert.equal(
      settings.CURRENT_PROJECT_VERSION,
      gradle.match(/versionCode (\d+)/)?.[1],
    );
  });
}

test('the Xcode project and scheme name exactly the objects that are defined', () => {
  const values = { ...project, objects: Object.values(project.objects) };
  const scheme = readText(
    `${APP}.xcodeproj/xcshareddata/xcschemes/Cometry.xcscheme`,
  );
  const named = (JSON.stringify(values) + scheme).match(/\b[0-9A-F]{24}\b/g);
  assert.deepEqual(new Set(named), new Set(Object.keys(project.objects)));
});

test('every file in the Xcode project exists, apart from those CocoaPods makes', () => {
  const paths = Object.entries(project.objects)
    .filter(([, object]) => object.sourceTree === '<group>')
    .map(([id]) => pathOf(id))
    .filter(path => !path.startsWith('ios/Pods'));
  assert.ok(paths.includes(`${APP}/Info.plist`));
  assert.deepEqual(
    paths.filter(path => !existsSync(fromRoot(path))),
    [],
  );
});

test('every source and resource in the app folder is built into the app', () => {
  const built = [...filesIn('Sources'), ...filesIn('Resources')];
  const left = readdirSync(fromRoot(APP)).filter(
    file => !file.startsWith('.') && !built.includes(`${APP}/${file}`),
  );
  assert.deepEqual(left, ['Info.plist']);
});

test('iOS gives its one window to the scene delegate', () => {
  assert.deepEqual(info.UIApplicationSceneManifest, {
    UIApplicationSupportsMultipleScenes: false,
    UISceneConfigurations: {
      UIWindowSceneSessionRoleApplication: [
        {
          UISceneConfigurationName: 'Default Configuration',
          UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate',
        },
      ],
    },
  });
});

test('iOS is always dark, with a light status bar', () => {
  assert.equal(info.UIUserInterfaceStyle, 'Dark');
  assert.equal(info.UIStatusBarStyle, 'UIStatusBarStyleLightContent');
  assert.equal(info.UIViewControllerBasedStatusBarAppearance, false);
});

test('iPhones and iPads turn to portrait and both landscapes', () => {
  for (const device of ['', '~ipad']) {
    const allowed = info[`UISupportedInterfaceOrientations${device}`];
    assert.ok(Array.isArray(allowed));
    for (const way of ['Portrait', 'LandscapeLeft', 'LandscapeRight']) {
      assert.ok(allowed.includes(`UIInterfaceOrientation${way}`), way + device);
    }
  }
});

test("the only purpose string is the one that react-native-share's code requires", () => {
  const keys = Object.keys(info).filter(key => /UsageDescription$/.test(key));
  assert.deepEqual(keys, ['NSPhotoLibraryUsageDescription']);
  assert.notEqual(info.NSPhotoLibraryUsageDescription, '');
  assert.match(
    readText('node_modules/react-native-share/ios/InstagramShare.m'),
    /PHPhotoLibrary/,
  );
});

test('the iOS target has the In-App Purchase capability', () => {
  const [{ attributes }] = objectsOf('PBXProject');
  const [target] = Object.values(attributes?.TargetAttributes ?? {});
  assert.deepEqual(target.SystemCapabilities, {
    'com.apple.InAppPurchase': { enabled: '1' },
  });
  assert.ok(
    filesIn('Frameworks').some(path => path.endsWith('StoreKit.framework')),
  );
});

test('iOS excludes Application Support from backups before React Native starts', () => {
  const source = readText(`${APP}/AppDelegate.swift`);
  const [beforeStart] = source.split('RCTReactNativeFactory(');
  assert.match(beforeStart, /^\s+excludeStudyDataFromBackup\(\)$/m);
  assert.match(
    source,
    /\.applicationSupportDirectory.*isExcludedFromBackup = true.*setResourceValues/s,
  );
});

test('the iOS launch screen shows an image of ours on the night colour', () => {
  const screen = readXml(`${APP}/${info.UILaunchStoryboardName}.storyboard`);
  const image = only(screen, 'subviews > [image]').getAttribute('image');
  assert.ok(existsSync(fromRoot(APP, `Images.xcassets/${image}.imageset`)));

  const name = only(screen, '[key="backgroundColor"]').getAttribute('name');
  const set = readJson<ColorSet>(
    `${APP}/Images.xcassets/${name}.colorset/Contents.json`,
  );
  const { red, green, blue } = set.colors[0].color.components;
  assert.equal(`#${red}${green}${blue}`.replaceAll('0x', ''), colors.night);
});
