// Draws assets/mark.svg as the app icon and as the mark for the splash and Android's adaptive icon.
const { readFileSync } = require('node:fs');
const { chromium } = require('@playwright/test');
const { launchOptions } = require('./browser');

async function drawIcons() {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  const mark = readFileSync('assets/mark.svg', 'utf8');
  for (const [name, background, scale] of [
    ['icon', '#2D569F', 1.3],
    ['mark', 'none', 0.95],
  ]) {
    await page.setContent(
      `<body style="margin:0;overflow:hidden;background:${background}"><div style="scale:${scale}">${mark}`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: background === 'none' });
  }
  await browser.close();
}

drawIcons();
