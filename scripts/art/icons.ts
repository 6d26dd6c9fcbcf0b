import { rasterise, save } from './files';
import { mark, picture, silhouette, sky } from './mark';

const IOS_IMAGES = 'ios/Cometry/Images.xcassets';
const ANDROID_RES = 'android/app/src/main/res';

const STORE_ICON = picture(sky(), mark(0.84));

// Android 12 shows a launch image 288 dp wide, cut to a circle of 192 dp.
const LAUNCH_IMAGE = picture(mark(0.48));
const LAUNCH_POINTS = 288;

const IOS_ICONS = [
  { idiom: 'iphone', sizes: [20, 29, 40, 60], scales: [2, 3] },
  { idiom: 'ipad', sizes: [20, 29, 40], scales: [1, 2] },
  { idiom: 'ipad', sizes: [76, 83.5], scales: [2] },
  { idiom: 'ios-marketing', sizes: [1024], scales: [1] },
];

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

// A launcher may cut away all but the middle 66 dp of an adaptive layer's 108.
const ADAPTIVE_SPAN = 0.51;

const ANDROID_IMAGES: [kind: string, name: string, dp: number, svg: string][] =
  [
    [
      'mipmap',
      'ic_launcher',
      48,
      picture(sky({ inset: 6, corner: 18 }), mark(0.74)),
    ],
    [
      'mipmap',
      'ic_launcher_round',
      48,
      picture(sky({ inset: 4, corner: 46 }), mark(0.7)),
    ],
    ['mipmap', 'ic_launcher_background', 108, picture(sky())],
    ['mipmap', 'ic_launcher_foreground', 108, picture(mark(ADAPTIVE_SPAN))],
    [
      'mipmap',
      'ic_launcher_monochrome',
      108,
      picture(silhouette(ADAPTIVE_SPAN)),
    ],
    ['drawable', 'ic_notification', 24, picture(silhouette(1))],
    ['drawable', 'launch_mark', LAUNCH_POINTS, LAUNCH_IMAGE],
  ];

async function saveContents(folder: string, images: object[]): Promise<void> {
  const contents = { images, info: { author: 'xcode', version: 1 } };
  await save(
    `${folder}/Contents.json`,
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

async function saveIosIcons(): Promise<void> {
  const folder = `${IOS_IMAGES}/AppIcon.appiconset`;
  const images: object[] = [];
  for (const { idiom, sizes, scales } of IOS_ICONS) {
    for (const size of sizes) {
      for (const scale of scales) {
        const filename = `icon-${size * scale}.png`;
        // The App Store refuses an icon that has an alpha channel.
        const icon = rasterise(STORE_ICON, size * scale).removeAlpha();
        await save(`${folder}/${filename}`, icon);
        images.push({
          filename,
          idiom,
          scale: `${scale}x`,
          size: `${size}x${size}`,
        });
      }
    }
  }
  await saveContents(folder, images);
}

async function saveIosLaunchImages(): Promise<void> {
  const folder = `${IOS_IMAGES}/LaunchMark.imageset`;
  const images: object[] = [];
  for (const scale of [1, 2, 3]) {
    const filename = `launch-mark-${scale}x.png`;
    const image = rasterise(LAUNCH_IMAGE, LAUNCH_POINTS * scale);
    await save(`${folder}/${filename}`, image);
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  await saveContents(folder, images);
}

async function saveAndroidImages(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    for (const [kind, name, dp, svg] of ANDROID_IMAGES) {
      const path = `${ANDROID_RES}/${kind}-${density}/${name}.png`;
      await save(path, rasterise(svg, dp * scale));
    }
  }
}

await saveIosIcons();
await saveIosLaunchImages();
await saveAndroidImages();
await save('assets/brand/mark.png', rasterise(picture(mark(0.84)), 480));
await save('assets/brand/play-store-icon.png', rasterise(STORE_ICON, 512));
