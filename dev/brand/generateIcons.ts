// Writes every icon and launch image from BRAND_MARK: npx tsx dev/brand/generateIcons.ts
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {BRAND_MARK, renderBrandSvg} from '@frondlet/core/brand';
import sharp from 'sharp';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Frondlet/Images.xcassets';
const SIZE = BRAND_MARK.viewBoxSize;
const CORNER_RADIUS = SIZE * 0.22;
const LAUNCH_MARK_SIZE_PT = 180;
// Keeps the frond inside an adaptive icon's safe zone, a circle of 66 in 108 dp.
const ADAPTIVE_ICON_SCALE = 0.6;
const LEGACY_ICON_SIZES_PX = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};

/** Omits the background when `cornerRadius` is undefined. */
function createSvg(sizePx: number, cornerRadius?: number): Buffer {
  const hasBackground = cornerRadius !== undefined;
  return Buffer.from(
    `${renderBrandSvg({sizePx, cornerRadius, hasBackground})}\n`,
  );
}

function createVectorDrawable(): string {
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="${SIZE}"
    android:viewportHeight="${SIZE}">
    <group
        android:pivotX="${SIZE / 2}"
        android:pivotY="${SIZE / 2}"
        android:scaleX="${ADAPTIVE_ICON_SCALE}"
        android:scaleY="${ADAPTIVE_ICON_SCALE}">
        <path android:fillColor="#ffffff" android:pathData="${BRAND_MARK.path}" />
    </group>
</vector>
`;
}

async function writeAsset(
  relativePath: string,
  content: string | Buffer,
): Promise<void> {
  const filePath = path.join(PROJECT_DIRECTORY, relativePath);
  await mkdir(path.dirname(filePath), {recursive: true});
  await writeFile(filePath, content);
}

async function writePng(
  relativePath: string,
  sizePx: number,
  cornerRadius?: number,
): Promise<void> {
  const image = sharp(createSvg(sizePx, cornerRadius));
  // iOS rounds square icons itself, and the App Store rejects an alpha channel.
  const png = (cornerRadius === 0 ? image.removeAlpha() : image).png();
  await writeAsset(relativePath, await png.toBuffer());
}

void Promise.all([
  writeAsset('public/favicon.svg', createSvg(32, CORNER_RADIUS)),
  writePng('public/apple-touch-icon.png', 180, 0),
  writePng(`${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`, 1024, 0),
  ...[2, 3].map(scale =>
    writePng(
      `${IOS_ASSETS}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
      LAUNCH_MARK_SIZE_PT * scale,
    ),
  ),
  writeAsset(
    `${ANDROID_RESOURCES}/drawable/ic_launcher_foreground.xml`,
    createVectorDrawable(),
  ),
  ...Object.entries(LEGACY_ICON_SIZES_PX).flatMap(([density, sizePx]) => [
    writePng(
      `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
      sizePx,
      CORNER_RADIUS,
    ),
    writePng(
      `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_round.png`,
      sizePx,
      SIZE / 2,
    ),
  ]),
]);
