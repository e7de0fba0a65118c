// Draws the app's icon, the ring, into assets/.
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { launchOptions } = require('./lib/browser');
const { ROOT } = require('./lib/run');

const ICONS = [
  { name: 'icon', size: 1024, radius: 30, paper: true },
  // Android masks the outer third of an adaptive icon.
  { name: 'adaptive-icon', size: 1024, radius: 21, paper: false },
  { name: 'favicon', size: 96, radius: 40, paper: false },
];

const ring = ({ radius, paper }) => `
  <body style="margin: 0">
    <svg viewBox="-50 -50 100 100" style="display: block; background: ${paper ? '#F6F0E4' : 'none'}">
      <g fill="none" stroke-width="${radius * 0.36}">
        <circle r="${radius}" stroke="#E3D9C6" />
        <circle r="${radius}" stroke="#BF7208" stroke-linecap="round" pathLength="100"
          stroke-dasharray="70 100" transform="rotate(-90)" />
      </g>
    </svg>
  </body>`;

async function drawIcons() {
  const browser = await chromium.launch(launchOptions());
  for (const icon of ICONS) {
    const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
    await page.setContent(ring(icon));
    await page.screenshot({
      path: path.join(ROOT, 'assets', `${icon.name}.png`),
      omitBackground: !icon.paper,
    });
  }
  await browser.close();
}

drawIcons();
