// Renders assets/logo.svg as the app icons and launch logos of both native projects.
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { palette } from '../src/design-system/tokens/colors';

const APP_DIRECTORY = join(import.meta.dirname, '..');
const LOGO_PATH = join(APP_DIRECTORY, 'assets/logo.svg');
const ANDROID_RESOURCE_DIRECTORY = join(APP_DIRECTORY, 'android/app/src/main/res');
const IOS_ASSET_DIRECTORY = join(APP_DIRECTORY, 'ios/Pasyal/Images.xcassets');

// Sizes are in density-independent points.
/** Must equal the size of the logo in `LaunchScreen` of src/App.tsx. */
const LAUNCH_LOGO_SIZE = 112;
const ANDROID_SPLASH_CANVAS_SIZE = 288;
const ANDROID_LEGACY_ICON_SIZE = 48;
const ANDROID_ADAPTIVE_CANVAS_SIZE = 108;
const ANDROID_ADAPTIVE_VISIBLE_SIZE = 72;
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_ICONS = [
  ...[20, 29, 40, 60].flatMap(size => [2, 3].map(scale => ({ idiom: 'iphone', size, scale }))),
  { idiom: 'ios-marketing', size: 1024, scale: 1 },
];

/** Centers the logo on a transparent square canvas. */
function renderLogo(logoPixels: number, canvasPixels = logoPixels): Sharp {
  const margin = (canvasPixels - logoPixels) / 2;
  return sharp(LOGO_PATH)
    .resize(logoPixels)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: '#0000' });
}

function renderRoundLogo(pixels: number): Sharp {
  const circle = `<svg width="${pixels}" height="${pixels}"><circle cx="50%" cy="50%" r="50%"/></svg>`;
  return renderLogo(pixels).composite([{ input: Buffer.from(circle), blend: 'dest-in' }]);
}

/** Makes the blue of `image` transparent and the rest opaque, for Android's themed icons. */
async function renderSilhouette(image: Sharp): Promise<Sharp> {
  // The red channel is 30 in the blue, and 245 or more in the gold and the white.
  const flatImage = await image.flatten({ background: palette.royalBlue }).png().toBuffer();
  const mask = await sharp(flatImage).linear(1.25, -45).extractChannel('red').png().toBuffer();
  return sharp(mask).joinChannel(mask);
}

async function writePng(image: Sharp, path: string): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(path);
}

async function writeAndroidImages(density: string, scale: number): Promise<void> {
  const foreground = renderLogo(
    ANDROID_ADAPTIVE_VISIBLE_SIZE * scale,
    ANDROID_ADAPTIVE_CANVAS_SIZE * scale,
  );
  const imagesByPath = {
    [`mipmap-${density}/ic_launcher.png`]: renderLogo(ANDROID_LEGACY_ICON_SIZE * scale),
    [`mipmap-${density}/ic_launcher_round.png`]: renderRoundLogo(ANDROID_LEGACY_ICON_SIZE * scale),
    [`mipmap-${density}/ic_launcher_foreground.png`]: foreground,
    [`mipmap-${density}/ic_launcher_monochrome.png`]: await renderSilhouette(foreground.clone()),
    [`drawable-${density}/launch_logo.png`]: renderLogo(
      LAUNCH_LOGO_SIZE * scale,
      ANDROID_SPLASH_CANVAS_SIZE * scale,
    ),
  };
  for (const [path, image] of Object.entries(imagesByPath)) {
    await writePng(image, join(ANDROID_RESOURCE_DIRECTORY, path));
  }
}

interface IosAsset {
  image: Sharp;
  filename: string;
  idiom: string;
  scale: string;
  size?: string;
}

async function writeIosAssetSet(name: string, assets: IosAsset[]): Promise<void> {
  const directory = join(IOS_ASSET_DIRECTORY, name);
  for (const { image, filename } of assets) await writePng(image, join(directory, filename));
  const contents = {
    images: assets.map(({ image, ...entry }) => entry),
    info: { author: 'xcode', version: 1 },
  };
  await writeFile(join(directory, 'Contents.json'), `${JSON.stringify(contents, null, 2)}\n`);
}

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  await writeAndroidImages(density, scale);
}
await writeIosAssetSet(
  'AppIcon.appiconset',
  IOS_ICONS.map(({ idiom, size, scale }) => ({
    // iOS rounds the corners itself, and the App Store refuses an icon with an alpha channel.
    image: sharp(LOGO_PATH)
      .resize(size * scale)
      .flatten({ background: palette.royalBlue }),
    filename: `AppIcon-${size}@${scale}x.png`,
    idiom,
    scale: `${scale}x`,
    size: `${size}x${size}`,
  })),
);
await writeIosAssetSet(
  'LaunchLogo.imageset',
  [1, 2, 3].map(scale => ({
    image: renderLogo(LAUNCH_LOGO_SIZE * scale),
    filename: `LaunchLogo@${scale}x.png`,
    idiom: 'universal',
    scale: `${scale}x`,
  })),
);
