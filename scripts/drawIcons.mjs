// Redraws the app's icons: node scripts/drawIcons.mjs
import sharp from 'sharp';

const GROUND = `<linearGradient id="blue" x2="0" y2="1"><stop stop-color="#3B82F6"/><stop offset="1" stop-color="#1D4ED8"/></linearGradient>`;

// A heart inside the circle that it serves.
const MARK = `
  <circle r="330" fill="none" stroke="#fff" stroke-width="56" stroke-linecap="round" stroke-dasharray="1800 400" transform="rotate(-21)"/>
  <circle cx="233" cy="-233" r="46" fill="#fff"/>
  <path fill="#fff" d="M0 185C-70 135-185 55-185-45c0-62 46-105 100-105 36 0 66 19 85 50 19-31 49-50 85-50 54 0 100 43 100 105C185 55 70 135 0 185Z"/>`;

const ground = (radius) =>
  `${GROUND}<rect x="-512" y="-512" width="1024" height="1024" rx="${radius}" fill="url(#blue)"/>`;

async function draw(name, size, shapes) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="-512 -512 1024 1024">${shapes}</svg>`;
  await sharp(Buffer.from(svg)).resize(size).png({ compressionLevel: 9 }).toFile(`assets/${name}.png`);
}

await draw('icon', 1024, ground(0) + MARK);
// Android crops an adaptive icon to its middle two thirds.
await draw('adaptive-icon', 1024, `<g transform="scale(0.68)">${MARK}</g>`);
await draw('favicon', 96, ground(224) + MARK);
