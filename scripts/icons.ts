// Draws the app's icons and splash picture into assets/ from the lamp that the screens use.
import sharp from 'sharp';

import { schemes } from '@domain/look/palettes';
import { lampShapes } from '@domain/look/lamp';

const ground = `
  <linearGradient id="hero" x2="1" y2="1">
    <stop stop-color="${schemes.light.heroFrom}"/><stop offset="1" stop-color="${schemes.light.heroTo}"/>
  </linearGradient>
  <radialGradient id="glow">
    <stop stop-color="#FFD37A" stop-opacity="0.5"/><stop offset="1" stop-color="#FFD37A" stop-opacity="0"/>
  </radialGradient>
  <rect width="100" height="100" fill="url(#hero)"/><circle cx="50" cy="42" r="34" fill="url(#glow)"/>`;

function lamp(scale: number, ink?: string): string {
  const paths = lampShapes.map(({ d, fill }) => `<path d="${d}" fill="${ink ?? fill}"/>`);
  const margin = 50 * (1 - scale);
  return `<g transform="translate(${margin} ${margin}) scale(${scale})">${paths.join('')}</g>`;
}

const pictures = [
  { name: 'icon', side: 1024, drawing: ground + lamp(0.68) },
  // Android masks all but the middle 61% of an adaptive icon.
  { name: 'adaptive-icon', side: 1024, drawing: lamp(0.5) },
  { name: 'splash', side: 512, drawing: lamp(0.8) },
  { name: 'notification-icon', side: 96, drawing: lamp(0.9, '#FFFFFF') },
];

for (const { name, side, drawing } of pictures) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" viewBox="0 0 100 100">${drawing}</svg>`;
  void sharp(Buffer.from(svg)).png().toFile(`assets/${name}.png`);
}
