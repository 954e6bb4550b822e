// Draws the app's icons from its mark, and the demo's picture and PDFs.
import { mkdir, readFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { colors } from '@/constants/theme';
import { stories } from '@/server/demo/practice';
import { chromiumOptions } from './chromium';

const icons = [
  { name: 'icon', size: 1024, mark: 0.68, ground: colors.sand },
  { name: 'adaptive-icon', size: 1024, mark: 0.5 },
  { name: 'splash', size: 512, mark: 0.62, ground: colors.sand, radius: '50%' },
  { name: 'favicon', size: 96, mark: 0.84, ground: colors.sand, radius: '22%' },
  { name: 'notification-icon', size: 96, mark: 1, ink: colors.onNavy },
];

function ballOfThread() {
  const points = Array.from({ length: 2600 }, (_, step) => {
    const turn = step / 11;
    const [x, y] = [
      (190 + 45 * Math.sin(turn * 0.13)) * Math.cos(turn),
      (110 + 95 * Math.sin(turn * 0.071)) * Math.sin(turn),
    ];
    const tilt = turn * 0.047;
    return `${470 + x * Math.cos(tilt) - y * Math.sin(tilt)},${420 + x * Math.sin(tilt) + y * Math.cos(tilt)}`;
  });
  return `<svg viewBox="0 0 1200 900" style="display:block;background:${colors.card}" fill="none" stroke-linecap="round">
    <polyline points="${points.join(' ')}" stroke="${colors.navy}" stroke-width="4" opacity=".85"/>
    <path d="M560 520C720 560 690 760 830 720S900 520 980 600 1040 740 1110 700" stroke="${colors.danger}" stroke-width="6"/></svg>`;
}

async function draw() {
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage();
  const armchair = await readFile('assets/icons/armchair.svg', 'utf8');
  for (const { name, size, mark, ground = 'none', radius = '0', ink = colors.navy } of icons) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<body style="margin:0"><div style="display:grid;place-items:center;height:100vh;background:${ground};border-radius:${radius};color:${ink}"><div style="display:grid;width:${mark * 100}%">${armchair}</div></div>`,
    );
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }

  await mkdir('server/demo/files', { recursive: true });
  await page.setViewportSize({ width: 1200, height: 900 });
  await page.setContent(`<body style="margin:0">${ballOfThread()}`);
  await page.screenshot({ path: 'server/demo/files/drawing.jpg', quality: 70 });
  for (const [
    language,
    {
      diary: [title, ...days],
    },
  ] of Object.entries(stories)) {
    await page.setContent(
      `<body style="margin:48px;font:20px/1.5 sans-serif"><h1>${title}</h1>${days.map((day) => `<p>${day}</p>`).join('<hr>')}`,
    );
    await page.pdf({ path: `server/demo/files/diary-${language}.pdf`, format: 'A5' });
  }
  await browser.close();
}

void draw();
