// Living spaces on a 720 by 480 canvas, each with a view in the palette's season.
import { drawBackdrop, drawPine, drawSnowfall, drawWater } from './landscapes';
import {
  drawAt,
  drawCircle,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  drawTranslucent,
} from './shapes';

const BEAM = '#4a3024';
const FLOOR = '#a9744a';
const LINEN = '#fbf5e9';
const AMBER = '#eeae3c';
const LAMPLIGHT = '#ffdd94';

const drawView = (palette) => [
  drawBackdrop(palette),
  drawWater(palette),
  drawPine(90, 480, 1.9, palette),
  drawPine(610, 480, 2.3, palette),
  drawSnowfall(palette),
];

const drawRoom = (wallColor, windowX, palette) => [
  drawRect(0, 0, 720, 480, wallColor),
  drawTranslucent(
    0.08,
    drawRepeated(10, (index) => drawRect(0, index * 38, 720, 2, BEAM)),
  ),
  drawRect(0, 372, 720, 108, FLOOR),
  drawStroke('M0 372H720M0 30H720M0 110L80 30M720 110L640 30', BEAM, 14),
  drawRect(windowX - 8, 70, 304, 208, BEAM, 4),
  drawAt(windowX, 78, 0.4, drawView(palette)),
  drawStroke(`M${windowX + 96} 78v192M${windowX + 192} 78v192`, BEAM, 5),
];

const drawFireplace = () => [
  drawRect(0, 0, 170, 355, '#9a948c'),
  drawRepeated(18, (index) => {
    const rowIndex = Math.floor(index / 3);
    return drawRect(
      6 + (index % 3) * 50 + (rowIndex % 2) * 14,
      8 + rowIndex * 30,
      44,
      23,
      '#b0aaa0',
      8,
    );
  }),
  drawRect(-14, 192, 198, 16, BEAM, 3),
  drawPath('M28 340V270Q28 232 85 232T142 270V340Z', '#2a1d19'),
  drawPath('M85 256Q122 298 110 330H60Q50 302 72 284Q80 298 85 256Z', '#e8722e'),
  drawPath('M86 294Q104 316 96 330H74Q70 314 86 294Z', LAMPLIGHT),
  drawRect(-12, 336, 194, 22, '#77726c', 4),
];

const drawLivingRoom = (palette) => [
  drawRoom('#efdfc4', 340, palette),
  drawAt(90, 37, 1, drawFireplace()),
  drawRect(230, 410, 440, 44, '#ead9b8', 22),
  drawStroke('M350 400v20M618 400v20', BEAM, 10),
  drawRect(340, 296, 288, 90, palette.fabric, 22),
  drawRect(316, 334, 336, 72, palette.fabric, 20),
  drawTranslucent(
    0.18,
    [350, 487].map((x) => drawRect(x, 358, 131, 26, 'white', 10)),
  ),
  drawRect(360, 312, 52, 46, AMBER, 12),
  drawRect(556, 312, 52, 46, LINEN, 12),
];

const drawNightstand = (x) =>
  drawAt(x, 326, 1, [
    drawTranslucent(0.35, drawCircle(0, -52, 52, LAMPLIGHT)),
    drawStroke('M0 0V-40', BEAM, 6),
    drawPath('M-28 -34L-17 -74H17L28 -34Z', AMBER),
    drawRect(-42, 0, 84, 68, BEAM, 6),
    drawRect(-33, 10, 66, 20, FLOOR, 3),
  ]);

const drawBedroom = (palette) => [
  drawRoom('#dfe3d6', 216, palette),
  drawRect(130, 414, 460, 44, '#ead9b8', 22),
  [126, 594].map((x) => drawNightstand(x)),
  drawRect(204, 262, 312, 110, '#7a4b2e', 16),
  [232, 370].map((x) => drawRect(x, 286, 118, 46, LINEN, 16)),
  drawRect(330, 300, 60, 36, AMBER, 12),
  drawRect(194, 328, 332, 70, 'white', 18),
  drawRect(186, 354, 348, 80, palette.fabric, 16),
  drawTranslucent(0.3, drawStroke('M188 396H532M188 410H532', LINEN, 5)),
];

const drawDeck = (palette) => [
  drawView(palette),
  drawStroke('M0 70Q360 170 720 70', BEAM, 2),
  drawRepeated(11, (index) => {
    const progress = (index + 1) / 12;
    return drawCircle(720 * progress, 77 + 200 * progress * (1 - progress), 7, LAMPLIGHT);
  }),
  drawRepeated(19, (index) => drawRect(index * 40 - 3, 324, 6, 70, BEAM)),
  drawRect(0, 316, 720, 11, BEAM),
  drawRect(0, 388, 720, 92, FLOOR),
  drawTranslucent(0.2, drawStroke('M0 412H720M0 444H720', BEAM, 2)),
  drawRect(240, 326, 260, 100, '#8a5230', 22),
  drawRepeated(9, (index) => drawStroke(`M${266 + index * 26} 340v84`, '#6f4026', 2)),
  drawStroke('M242 366H498M242 402H498', BEAM, 5),
  drawRect(228, 306, 284, 40, '#c8935e', 20),
  drawRect(246, 313, 248, 24, '#8fdadd', 12),
  drawTranslucent(
    0.55,
    [316, 370, 424].map((x) => drawStroke(`M${x} 298q-14 -16 0 -30t0 -30`, 'white', 7)),
  ),
  drawRect(440, 330, 36, 52, LINEN, 4),
];

export const ROOMS = { livingRoom: drawLivingRoom, bedroom: drawBedroom, deck: drawDeck };
