import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {chromium} from '@playwright/test';
import {getLaunchOptions} from '../environment/chromium';
import {registerCleanup, runScript} from '../environment/runScript';
import {ROOT_DIRECTORY} from '../environment/settings';

const ASSET_DIRECTORY = join(ROOT_DIRECTORY, 'mobile/assets');
const IMAGE_SIZE_PX = 1024;
const GRADIENT = 'linear-gradient(135deg, #0B1220, #1A2B4A)';
/** Keeps the ring inside the central 66 of 108 dp, which no launcher mask crops. */
const ADAPTIVE_LOGO_PERCENT = 52;

interface IconImage {
  name: string;
  /** The logo's share of the image width. */
  logoPercent: number;
  background?: string;
  isMonochrome?: boolean;
}

const ICON_IMAGES: IconImage[] = [
  {name: 'icon', logoPercent: 76, background: GRADIENT},
  {name: 'adaptive-icon-background', logoPercent: 0, background: GRADIENT},
  {name: 'adaptive-icon-foreground', logoPercent: ADAPTIVE_LOGO_PERCENT},
  {
    name: 'adaptive-icon-monochrome',
    logoPercent: ADAPTIVE_LOGO_PERCENT,
    isMonochrome: true,
  },
  {name: 'splash', logoPercent: 100},
];

function buildHtml(
  logoSvg: string,
  {logoPercent, background = 'none', isMonochrome}: IconImage,
): string {
  return `<!doctype html>
    <style>
      body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}; }
      svg { width: ${logoPercent}%; }
      ${isMonochrome ? 'path { stroke: white; }' : ''}
    </style>
    ${logoSvg}`;
}

runScript(async () => {
  const logoSvg = readFileSync(join(ASSET_DIRECTORY, 'logo.svg'), 'utf8');
  const browser = await chromium.launch(getLaunchOptions());
  registerCleanup(() => browser.close());
  const page = await browser.newPage({
    viewport: {width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX},
  });
  for (const image of ICON_IMAGES) {
    await page.setContent(buildHtml(logoSvg, image));
    await page.screenshot({
      path: join(ASSET_DIRECTORY, `${image.name}.png`),
      // The App Store rejects an icon with an alpha channel.
      omitBackground: !image.background,
    });
  }
  return 0;
});
