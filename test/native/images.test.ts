import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { build } from 'esbuild';
import sharp from 'sharp';
import { fromRoot, readJson, temporaryFolder } from './files';

interface CatalogImage {
  filename: string;
  idiom: string;
  scale: string;
  size: string;
}

interface Avatar {
  id: number;
  name: string;
  image: Uint8Array;
}

const RES = 'android/app/src/main/res';
const DPI = { mdpi: 160, hdpi: 240, xhdpi: 320, xxhdpi: 480, xxxhdpi: 640 };

function imageSet(name: string): (CatalogImage & { path: string })[] {
  const folder = fromRoot('ios/Cometry/Images.xcassets', name);
  const { images } = readJson<{ images: CatalogImage[] }>(
    join(folder, 'Contents.json'),
  );
  return images.map(image => ({
    ...image,
    path: join(folder, image.filename),
  }));
}

async function assertSquare(
  image: string | Uint8Array,
  side: number,
): Promise<void> {
  const { format, width, height } = await sharp(image).metadata();
  assert.deepEqual([format, width, height], ['png', side, side]);
}

/** The pixels of an mdpi image that show, where one pixel is one dp. */
async function visiblePixels(path: string) {
  const { data, info } = await sharp(fromRoot(RES, path))
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const middle = (info.width - 1) / 2;
  const pixels = Array.from({ length: info.width * info.height }, (_, at) => ({
    colour: data.toString('hex', at * 4, at * 4 + 3),
    alpha: data[at * 4 + 3] / 255,
    radius: Math.hypot(
      (at % info.width) - middle,
      Math.floor(at / info.width) - middle,
    ),
  })).filter(({ alpha }) => alpha > 0.25);
  assert.ok(pixels.length > 0, `${path} is blank`);
  return pixels;
}

test('each iOS icon has the size that it claims and no alpha channel', async () => {
  const icons = imageSet('AppIcon.appiconset');
  assert.deepEqual(
    new Set(icons.map(icon => icon.idiom)),
    new Set(['iphone', 'ipad', 'ios-marketing']),
  );
  for (const { path, size, scale } of icons) {
    await assertSquare(path, parseFloat(size) * parseFloat(scale));
    assert.equal((await sharp(path).metadata()).hasAlpha, false, path);
  }
});

test('the iOS launch image is 288 points wide at every scale', async () => {
  const images = imageSet('LaunchMark.imageset');
  assert.deepEqual(
    images.map(image => image.scale),
    ['1x', '2x', '3x'],
  );
  for (const { path, scale } of images) {
    await assertSquare(path, 288 * parseFloat(scale));
  }
});

for (const [kind, name, dp] of [
  ['mipmap', 'ic_launcher', 48],
  ['mipmap', 'ic_launcher_round', 48],
  ['mipmap', 'ic_launcher_background', 108],
  ['mipmap', 'ic_launcher_foreground', 108],
  ['mipmap', 'ic_launcher_monochrome', 108],
  ['drawable', 'ic_notification', 24],
  ['drawable', 'launch_mark', 288],
] as const) {
  test(`Android's ${name} is ${dp} dp wide at every density`, async () => {
    for (const [density, dpi] of Object.entries(DPI)) {
      const path = fromRoot(RES, `${kind}-${density}/${name}.png`);
      await assertSquare(path, (dp * dpi) / DPI.mdpi);
    }
  });
}

test('the mark stays inside the circle that Android never crops', async () => {
  for (const [path, diameter] of [
    ['mipmap-mdpi/ic_launcher_foreground.png', 66],
    ['mipmap-mdpi/ic_launcher_monochrome.png', 66],
    ['drawable-mdpi/launch_mark.png', 192],
  ] as const) {
    const pixels = await visiblePixels(path);
    assert.ok(
      pixels.every(({ radius }) => radius <= diameter / 2),
      path,
    );
  }
});

test('the notification icon is a white shape on a clear ground', async () => {
  const pixels = await visiblePixels('drawable-mdpi/ic_notification.png');
  assert.deepEqual([...new Set(pixels.map(pixel => pixel.colour))], ['ffffff']);
  assert.ok(pixels.length < (24 * 24) / 2);
});

test('the welcome mark is 480 px wide on a clear ground', async () => {
  const path = fromRoot('assets/brand/mark.png');
  await assertSquare(path, 480);
  assert.equal((await sharp(path).stats()).isOpaque, false);
});

test('the Google Play icon is 512 px wide', async () => {
  await assertSquare(fromRoot('assets/brand/play-store-icon.png'), 512);
});

test('the avatars are numbered 1 to 24, each with its own name and image', async context => {
  const outfile = join(temporaryFolder(context), 'avatars.cjs');
  await build({
    entryPoints: [fromRoot('src/config/avatars.ts')],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    loader: { '.png': 'binary' },
  });
  const { AVATARS }: { AVATARS: Avatar[] } = require(outfile);

  assert.deepEqual(
    AVATARS.map(avatar => avatar.id),
    Array.from({ length: 24 }, (_, index) => index + 1),
  );
  assert.equal(new Set(AVATARS.map(avatar => avatar.name)).size, 24);
  assert.equal(new Set(AVATARS.map(avatar => avatar.image.join())).size, 24);
  for (const { image } of AVATARS) {
    await assertSquare(image, 288);
  }
});
