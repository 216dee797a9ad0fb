// Draws the app icon, its Android variants and the splash image into assets/images/.
import { chromium } from '@playwright/test';

import { DEFAULT_PALETTES } from '@/theme/colors';

import { findChromium } from './findChromium';

const { tones } = DEFAULT_PALETTES.light;
const { tones: brightTones } = DEFAULT_PALETTES.dark;

const CARD = 'x="292" y="262" width="440" height="520" rx="84"';

/** A term strip with the current week, above three lines of notes. */
function drawCardContent(strongColor: string, softColor: string): string {
  return `
    <g fill="${softColor}">
      <rect x="356" y="346" width="60" height="44" rx="22"/>
      <rect x="608" y="346" width="60" height="44" rx="22"/>
      <rect x="356" y="478" width="312" height="36" rx="18"/>
      <rect x="356" y="566" width="312" height="36" rx="18"/>
      <rect x="356" y="654" width="190" height="36" rx="18"/>
    </g>
    <rect x="436" y="346" width="152" height="44" rx="22" fill="${strongColor}"/>`;
}

function scaleFromCenter(markup: string, scale: number): string {
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${markup}</g>`;
}

const CARDS = `
  <rect ${CARD} fill="${brightTones.orange.color}" transform="translate(-10 -20) rotate(-14 512 860)"/>
  <rect ${CARD} fill="${brightTones.green.color}" transform="translate(10 -20) rotate(14 512 860)"/>
  <rect ${CARD} fill="#FFFFFF" style="filter: drop-shadow(0 14px 28px rgba(14, 15, 60, 0.3))"/>
  ${drawCardContent(tones.accent.color, '#C9D1FA')}`;
const SILHOUETTE = `
  <mask id="card"><rect ${CARD} fill="#FFFFFF"/>${drawCardContent('#000000', '#000000')}</mask>
  <rect ${CARD} fill="#FFFFFF" mask="url(#card)"/>`;
const BACKGROUND = `width="1024" height="1024" fill="${tones.accent.color}"`;

const IMAGES = [
  { name: 'icon', size: 1024, markup: `<rect ${BACKGROUND}/>${CARDS}` },
  { name: 'adaptive-icon', size: 1024, markup: scaleFromCenter(CARDS, 0.68) },
  { name: 'monochrome-icon', size: 1024, markup: scaleFromCenter(SILHOUETTE, 0.8) },
  { name: 'splash-icon', size: 1024, markup: `<rect ${BACKGROUND} rx="230"/>${CARDS}` },
  { name: 'notification-icon', size: 96, markup: scaleFromCenter(SILHOUETTE, 1.7) },
];

async function renderAppIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, size, markup } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin: 0"><svg viewBox="0 0 1024 1024" display="block">${markup}</svg>`,
    );
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderAppIcons();
