// Outdoor layers on a 720 by 480 canvas.
import {
  drawAt,
  drawCircle,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  drawTranslucent,
} from './shapes';

const BARK = '#4a3226';

export const drawPine = (x, y, scale, { pine, hasSnow }) =>
  drawAt(x, y, scale, [
    drawPath('M0 -130L24 -88H13L35 -50H21L45 -14H5V0H-5V-14H-45L-21 -50H-35L-13 -88H-24Z', pine),
    hasSnow ? drawPath('M0 -131L16 -102L6 -106L0 -98L-7 -106L-16 -102Z', 'white') : [],
  ]);

/** A broadleaf tree, or a pine in a season without foliage. */
function drawTree(x, y, scale, palette) {
  if (!palette.foliage) {
    return drawPine(x, y, scale, palette);
  }
  const [shadeColor, lightColor] = palette.foliage;
  return drawAt(x, y, scale, [
    drawCircle(-20, -62, 27, shadeColor),
    drawCircle(0, -90, 31, shadeColor),
    drawCircle(19, -64, 28, lightColor),
    drawStroke('M0 0V-66M0 -34L16 -54M0 -44L-14 -60', BARK, 5),
  ]);
}

// Multiples of two primes give an irregular but repeatable distribution.
const drawSpecks = (count, height, radius) =>
  drawTranslucent(
    0.8,
    drawRepeated(count, (index) =>
      drawCircle(
        (index * 277) % 720,
        (index * index * 53) % height,
        radius + (index % 3) / 2,
        'white',
      ),
    ),
  );

export const drawSnowfall = ({ hasSnow }) => (hasSnow ? drawSpecks(70, 479, 1.3) : []);

const drawCloud = (x, y, scale) =>
  drawTranslucent(
    0.4,
    drawAt(x, y, scale, [
      drawRect(0, 0, 120, 22, 'white', 11),
      drawRect(26, -16, 58, 32, 'white', 16),
    ]),
  );

export const drawBackdrop = ({ sky, sun, hills, hasStars }) => [
  `<linearGradient id="sky" x2="0" y2="1">
     <stop stop-color="${sky[0]}"/><stop offset="0.52" stop-color="${sky[1]}"/>
   </linearGradient>`,
  drawRect(0, 0, 720, 480, 'url(#sky)'),
  hasStars
    ? [drawSpecks(46, 199, 0.7), drawCircle(210, 125, 26, sun)]
    : [drawCloud(60, 110, 0.9), drawCloud(500, 84, 1.1), drawCircle(235, 190, 44, sun)],
  drawPath('M0 228Q80 168 190 210T400 196T720 196V480H0Z', hills[0]),
  drawPath('M0 272Q120 226 250 262T500 256T720 250V480H0Z', hills[1]),
];

export const drawWater = ({ water, sun }) => [
  drawRect(0, 304, 720, 176, water),
  drawTranslucent(0.75, drawStroke('M150 324H270M186 342H262M110 360H206', sun, 3.5)),
];

const drawLake = (palette) => [
  drawWater(palette),
  drawStroke('M196 408H330M208 408v16M244 408v16M280 408v16', BARK, 7),
  drawPath('M190 480Q250 400 330 374T720 352V480Z', palette.ground),
  palette.hasSnow ? [] : drawPath('M84 398Q132 410 180 398Q172 420 132 420T84 398Z', '#c8502f'),
  drawPine(618, 372, 1.5, palette),
  drawTree(684, 400, 1.15, palette),
  drawPine(24, 500, 1.3, palette),
];

const drawClearing = (palette) => [
  drawTranslucent(
    0.4,
    drawRepeated(17, (index) => drawPine(index * 45, 356, 0.55 + ((index * 7) % 4) / 10, palette)),
  ),
  drawPath('M0 346Q200 322 380 340T720 334V480H0Z', palette.ground),
];

const drawFootpath = ({ hills }) =>
  drawTranslucent(0.6, drawPath('M436 384Q420 420 300 480H430Q476 424 468 384Z', hills[0]));

const drawForest = (palette) => [
  drawClearing(palette),
  drawFootpath(palette),
  drawPine(256, 376, 1.2, palette),
  drawTree(160, 400, 1.3, palette),
  drawPine(54, 452, 2.1, palette),
  drawTree(622, 380, 1.25, palette),
  drawPine(690, 450, 1.9, palette),
];

const drawMeadow = (palette) => [
  drawPath('M0 318Q180 290 380 326T720 310V480H0Z', palette.ground),
  drawFootpath(palette),
  drawPine(262, 330, 0.6, palette),
  drawTree(128, 384, 1.6, palette),
  drawTree(650, 388, 1.35, palette),
  drawStroke('M0 398H268M0 412H268', '#d9c7a6', 4),
  drawRepeated(7, (index) => drawStroke(`M${index * 42 + 10} 390v34`, '#d9c7a6', 6)),
];

const drawCreek = (palette) => [
  drawClearing(palette),
  drawPath('M206 333Q130 362 180 392T60 480H270Q320 416 240 386T240 333Z', palette.water),
  drawTranslucent(0.7, drawStroke('M186 366h20M214 410h36M170 452h56', palette.sun, 3)),
  drawPath('M276 440q4 -24 26 -20t20 20ZM120 412q4 -16 18 -14t16 14Z', '#8b8782'),
  drawTree(64, 400, 1.5, palette),
  drawPine(628, 384, 1.45, palette),
  drawTree(690, 430, 1.3, palette),
];

const drawSkiSlope = (palette) => [
  drawPath('M-40 370L130 130L200 214L240 180L420 370Z', palette.hills[1]),
  drawPath('M130 130L180 190L150 180L132 204L112 182L86 192Z', 'white'),
  drawStroke('M134 200Q190 240 140 276T190 370', palette.ground, 14),
  drawStroke('M0 196L330 300', BARK, 2),
  [50, 150, 250].map((x) =>
    drawAt(x, 196 + x * 0.315, 1, [
      drawStroke('M0 0v12', BARK, 2),
      drawRect(-11, 10, 22, 21, '#c8502f', 5),
      drawRect(-7, 14, 14, 7, palette.sun, 2),
    ]),
  ),
  drawPath('M0 340Q220 372 420 348T720 330V480H0Z', palette.ground),
  drawFootpath(palette),
  drawPine(60, 440, 1.15, palette),
  drawPine(626, 376, 1.35, palette),
  drawPine(688, 420, 1.5, palette),
];

export const LANDSCAPES = {
  lake: drawLake,
  forest: drawForest,
  meadow: drawMeadow,
  creek: drawCreek,
  slope: drawSkiSlope,
};
