import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { THEMES } from '@/ui/theme';

import { getChromiumLaunchOptions } from './chromium';

type Colors = (typeof THEMES)['light']['colors'];

interface IconImage {
  fileName: string;
  /** SVG elements, centred on the origin. */
  content: string;
  /** The side of the square that is visible, in SVG units. */
  viewSize: number;
  sizePx?: number;
  backgroundColor?: string;
}

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets');
const FONT_PATH =
  require.resolve('@expo-google-fonts/gowun-batang/700Bold/GowunBatang_700Bold.ttf');
const LIGHT = THEMES.light.colors;
const DARK = THEMES.dark.colors;

/** Draws 글 in one cell of a manuscript grid row that is `rowWidth` wide. */
function drawGridRow(
  rowWidth: number,
  lineColor: string,
  textColor: string,
  strokeWidth: number,
): string {
  const rules = [-350, -290, 290, 350].map((y) => `M${-rowWidth / 2} ${y}h${rowWidth}`).join('');
  return `
    <path d="${rules}M-290 -290v580M290 -290v580" stroke="${lineColor}" stroke-width="${strokeWidth}" />
    <text y="192" font-size="500" fill="${textColor}">글</text>`;
}

function drawLogo(rowWidth: number, { accent, onAccent, textPrimary }: Colors): string {
  return `${drawGridRow(rowWidth, accent, textPrimary, 12)}
    <g transform="translate(300 250) rotate(-5)" font-size="92" fill="${onAccent}">
      <rect x="-118" y="-118" width="236" height="236" rx="40" fill="${accent}" />
      <rect x="-103" y="-103" width="206" height="206" rx="28" fill="none" stroke="${onAccent}" stroke-width="5" />
      <text y="-12">공</text><text y="76">방</text>
    </g>`;
}

const MONOCHROME_LOGO = drawGridRow(610, 'white', 'white', 30);

// Android masks an adaptive icon and a splash image to a circle, which their `viewSize` allows for.
const IMAGES: IconImage[] = [
  {
    fileName: 'icon.png',
    content: drawLogo(1024, LIGHT),
    viewSize: 1024,
    backgroundColor: LIGHT.background,
  },
  {
    fileName: 'icon-dark.png',
    content: drawLogo(1024, DARK),
    viewSize: 1024,
    backgroundColor: DARK.background,
  },
  { fileName: 'adaptive-icon.png', content: drawLogo(1780, LIGHT), viewSize: 1780 },
  { fileName: 'adaptive-icon-monochrome.png', content: MONOCHROME_LOGO, viewSize: 1780 },
  { fileName: 'notification-icon.png', content: MONOCHROME_LOGO, viewSize: 800, sizePx: 96 },
  { fileName: 'splash.png', content: drawLogo(760, LIGHT), viewSize: 1120 },
  { fileName: 'splash-dark.png', content: drawLogo(760, DARK), viewSize: 1120 },
];

function createHtml(
  { content, viewSize, backgroundColor = 'transparent' }: IconImage,
  fontBase64: string,
): string {
  return `
    <style>
      @font-face { font-family: Logo; src: url(data:font/ttf;base64,${fontBase64}); }
      body { margin: 0; background: ${backgroundColor}; }
      svg { display: block; font-family: Logo; text-anchor: middle; }
    </style>
    <svg viewBox="${-viewSize / 2} ${-viewSize / 2} ${viewSize} ${viewSize}">${content}</svg>`;
}

async function renderIcons(): Promise<void> {
  const fontBase64 = readFileSync(FONT_PATH, 'base64');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const image of IMAGES) {
      const { fileName, sizePx = 1024, backgroundColor } = image;
      await page.setViewportSize({ width: sizePx, height: sizePx });
      await page.setContent(createHtml(image, fontBase64));
      await page.evaluate('document.fonts.ready');
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, fileName),
        omitBackground: !backgroundColor,
      });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
