// Renders the app's icons from mark.svg: node assets/render.mjs
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const mark = readFileSync(join(import.meta.dirname, 'mark.svg'), 'utf8');

const gradients = `
  <svg style="position: absolute; width: 0; height: 0">
    <linearGradient id="heat" x2="0" y2="1">
      <stop stop-color="#FFA033" /><stop offset="0.55" stop-color="#FF7500" /><stop offset="1" stop-color="#F55A00" />
    </linearGradient>
    <linearGradient id="glow" x2="0" y2="1"><stop stop-color="#FFD08A" /><stop offset="1" stop-color="#FFF6E6" /></linearGradient>
  </svg>`;
const lit = '#flame { fill: url(#heat) } #core { fill: url(#glow) }';
const halo = '#flame { filter: drop-shadow(0 0 7px #ff750070) }';
const charcoal = 'body { background: radial-gradient(circle at 50% 56%, #2a1a0e, #121212 62%) }';
// Android tints this one by its opacity alone, so the core is cut out of the flame.
const silhouette = `
  #ring { stroke: white } #flame { fill: white } #core { fill: black }
  body > svg:last-child { filter: url(#cut-out) }`;
const cutOut = `
  <svg style="position: absolute; width: 0; height: 0">
    <filter id="cut-out" color-interpolation-filters="sRGB">
      <feColorMatrix values="0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  1 0 0 1 -1" />
    </filter>
  </svg>`;

// `share` is the mark's part of the width. An adaptive icon is safe only in a circle of 61%.
const pictures = [
  { name: 'icon', size: 1024, share: 70, style: lit + halo + charcoal },
  { name: 'adaptive-icon', size: 1024, share: 50, style: lit + halo },
  { name: 'adaptive-icon-monochrome', size: 1024, share: 50, style: silhouette },
  { name: 'splash', size: 1024, share: 100, style: lit },
  { name: 'favicon', size: 64, share: 100, style: '' },
];

const browser = await chromium.launch({ executablePath: process.env.CHROMIUM ?? '/usr/bin/chromium' });
for (const { name, size, share, style } of pictures) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`
    <style>
      body { margin: 0; height: 100vh; display: grid; place-items: center }
      svg { width: ${share}vw; overflow: visible }
      ${style}
    </style>
    ${gradients}${cutOut}${mark}`);
  await page.screenshot({ path: join(import.meta.dirname, `${name}.png`), omitBackground: true });
}
await browser.close();
