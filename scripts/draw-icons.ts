// Redraws frontend/assets: `npx tsx scripts/draw-icons.ts`.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { fills, themes, WHITE } from '../frontend/src/theme/tokens';

/** The cloverleaf on a square of 100: out of the alley, round right, left and top, and home. */
const PATTERN = [
  'M50 90 C51 72 60 47 73 47',
  'A11.5 11.5 0 1 1 66 67.6',
  'C56 59 42 47 27 47',
  'A11.5 11.5 0 1 0 35.5 66.2',
  'C46 54 61.5 38 61.5 23',
  'A11.5 11.5 0 0 0 38.5 23',
  'C38.5 40 48 62 50 90',
].join(' ');

const BARRELS = [
  [73, 58.5],
  [27, 58.5],
  [50, 23],
];

interface Drawing {
  size: number;
  /** The share of the square that the pattern takes. */
  scale: number;
  /** The corner radius of the blue ground. Without one, there is no ground. */
  corner?: number;
}

const DRAWINGS: Record<string, Drawing> = {
  'icon.png': { size: 1024, scale: 0.86, corner: 0 },
  // Android masks all but the middle of this one.
  'adaptive-icon.png': { size: 1024, scale: 0.6 },
  'logo.png': { size: 420, scale: 0.86, corner: 24 },
  'favicon.png': { size: 96, scale: 1, corner: 20 },
};

function toSvg({ size, scale, corner }: Drawing): string {
  const barrels = BARRELS.map(([x, y]) => `<circle cx="${x}" cy="${y}" r="5.5"/>`).join('');
  const ground = `<rect width="100" height="100" rx="${corner}" fill="${fills.blue}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    ${corner === undefined ? '' : ground}
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
      <path d="${PATTERN}" fill="none" stroke="${WHITE}" stroke-width="3.6" stroke-linecap="round" stroke-linejoin="round"/>
      <g fill="${themes.dark.tones.amber.ink}">${barrels}</g>
    </g>
  </svg>`;
}

for (const [name, drawing] of Object.entries(DRAWINGS)) {
  await sharp(Buffer.from(toSvg(drawing)))
    .png({ palette: true })
    .toFile(fileURLToPath(new URL(`../frontend/assets/${name}`, import.meta.url)));
}
