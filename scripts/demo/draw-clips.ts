import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

// Draws the demo's clips, a cloverleaf run seen from above: `npx tsx scripts/demo/draw-clips.ts`.
// It needs ffmpeg. The clips are committed, so that the demo needs only Node.

type Point = [x: number, y: number];

const FPS = 24;
const TURN_RADIUS = 30;
const GATE: Point = [40, 180];
const BARRELS: { at: Point; from: number; sweep: number }[] = [
  { at: [230, 290], from: -30, sweep: 240 },
  { at: [230, 70], from: 20, sweep: -290 },
  { at: [540, 180], from: 100, sweep: -200 },
];
const CLIPS = [
  { name: 'red-dirt', ground: '#a8552f', seconds: 15.9 },
  { name: 'sand', ground: '#b58a55', seconds: 16.4 },
  { name: 'indoor', ground: '#5f4636', seconds: 15.4 },
];

function course(): Point[] {
  const turns = BARRELS.flatMap(({ at: [x, y], from, sweep }) =>
    Array.from({ length: 25 }, (_, i): Point => {
      const angle = ((from + (sweep * i) / 24) * Math.PI) / 180;
      return [x + TURN_RADIUS * Math.cos(angle), y + TURN_RADIUS * Math.sin(angle)];
    }),
  );
  const corners = [GATE, ...turns, GATE];
  return corners.slice(1).flatMap(([x, y], i) => {
    const [fromX, fromY] = corners[i]!;
    const steps = Math.ceil(Math.hypot(x - fromX, y - fromY));
    return Array.from({ length: steps }, (_, step): Point => {
      return [fromX + ((x - fromX) * step) / steps, fromY + ((y - fromY) * step) / steps];
    });
  });
}

function frame(ground: string, trail: Point[], whole: Point[], seconds: number): string {
  const [x, y] = trail.at(-1) ?? GATE;
  const line = (points: Point[], style: string): string =>
    `<polyline points="${points.join(' ')}" fill="none" stroke="#fff" ${style}/>`;
  const barrels = BARRELS.map(
    ({ at }) =>
      `<circle cx="${at[0]}" cy="${at[1]}" r="13" fill="#2563eb" stroke="#fff" stroke-width="4"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="360">
    <rect width="640" height="360" fill="${ground}"/>
    ${line(whole, 'stroke-width="4" opacity="0.3"')}${line(trail, 'stroke-width="5"')}${barrels.join('')}
    <circle cx="${x}" cy="${y}" r="11" fill="#0f172a" stroke="#fff" stroke-width="3"/>
    <text x="350" y="48" font-family="sans-serif" font-size="26" font-weight="900" fill="#fff">SAMPLE ${seconds.toFixed(2)}</text>
  </svg>`;
}

const path = course();
for (const { name, ground, seconds } of CLIPS) {
  const output = fileURLToPath(new URL(`clips/${name}.mp4`, import.meta.url));
  const options = `-v error -y -f image2pipe -r ${FPS} -i - -crf 32 -pix_fmt yuv420p -movflags faststart`;
  const ffmpeg = spawn('ffmpeg', [...options.split(' '), output], { stdio: ['pipe', 1, 2] });
  const frames = Math.round(seconds * FPS);
  for (let i = 0; i <= frames; i++) {
    const svg = frame(ground, path.slice(0, (path.length * i) / frames), path, i / FPS);
    ffmpeg.stdin?.write(await sharp(Buffer.from(svg)).png({ compressionLevel: 1 }).toBuffer());
  }
  ffmpeg.stdin?.end();
  await once(ffmpeg, 'exit');
}
