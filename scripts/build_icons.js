// Renders the SVG files in assets/ to the PNG files of both native projects.
const {readFileSync} = require('node:fs');
const path = require('node:path');
const {chromium} = require('@playwright/test');
const playwrightConfig = require('../playwright.config');

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const IOS_ASSETS = 'ios/NotebookPages/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const LIGHT_BACKGROUND = 'background: linear-gradient(#FFFAF0, #FFE2B8);';
const DARK_BACKGROUND = 'background: linear-gradient(#323D4D, #151B24);';
const LAUNCH_COVER = {source: 'launch_cover.svg', size: 288};

const IOS_ICON_STYLES = {
  light: LIGHT_BACKGROUND,
  dark: DARK_BACKGROUND,
  tinted: 'background: black; filter: grayscale(1) contrast(1.2);',
};

// `size` is in dp. Each `scale` keeps an adaptive layer inside the 66 dp safe circle.
const ANDROID_IMAGES = {
  'mipmap/ic_launcher': {
    source: 'icon.svg',
    size: 48,
    style: `${LIGHT_BACKGROUND} inset: 4%; border-radius: 20%;`,
  },
  'mipmap/ic_launcher_background': {size: 108, style: LIGHT_BACKGROUND},
  'mipmap/ic_launcher_foreground': {source: 'icon.svg', size: 108, scale: 0.64},
  'mipmap/ic_launcher_monochrome': {
    source: 'icon_silhouette.svg',
    size: 108,
    scale: 0.44,
  },
  'drawable/ic_notification': {source: 'icon_silhouette.svg', size: 24},
  'drawable/launch_cover': LAUNCH_COVER,
};

function listIosImages() {
  const icons = Object.entries(IOS_ICON_STYLES).map(([appearance, style]) => ({
    outputPath: `${IOS_ASSETS}/AppIcon.appiconset/icon_${appearance}.png`,
    source: 'icon.svg',
    size: 1024,
    style,
  }));
  const launchCovers = [2, 3].map(pixelRatio => ({
    ...LAUNCH_COVER,
    outputPath: `${IOS_ASSETS}/LaunchCover.imageset/launch_cover@${pixelRatio}x.png`,
    size: LAUNCH_COVER.size * pixelRatio,
  }));
  return [...icons, ...launchCovers];
}

function listAndroidImages() {
  const resources = Object.entries(ANDROID_IMAGES).flatMap(([id, image]) => {
    const [type, name] = id.split('/');
    return Object.entries(ANDROID_DENSITIES).map(([density, pixelRatio]) => ({
      ...image,
      outputPath: `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`,
      size: image.size * pixelRatio,
    }));
  });
  const storeIcon = {
    outputPath: 'assets/play_store_icon.png',
    source: 'icon.svg',
    size: 512,
    style: LIGHT_BACKGROUND,
  };
  return [...resources, storeIcon];
}

async function renderImage(page, image) {
  const {outputPath, source, size, scale = 1, style = ''} = image;
  const svg = source
    ? readFileSync(path.join(PROJECT_DIRECTORY, 'assets', source), 'utf8')
    : '';
  await page.setViewportSize({width: size, height: size});
  await page.setContent(`
    <style>
      div {position: fixed; inset: 0; display: grid; place-items: center; ${style}}
      svg {width: ${scale * 100}%}
    </style>
    <div>${svg}</div>`);
  await page.screenshot({
    path: path.join(PROJECT_DIRECTORY, outputPath),
    // App Store Connect rejects an app icon that has an alpha channel.
    omitBackground: !outputPath.includes('AppIcon'),
  });
}

async function buildIcons() {
  const browser = await chromium.launch(playwrightConfig.use.launchOptions);
  try {
    const page = await browser.newPage();
    for (const image of [...listIosImages(), ...listAndroidImages()]) {
      await renderImage(page, image);
    }
  } finally {
    await browser.close();
  }
}

buildIcons();
