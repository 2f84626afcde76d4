// Each building is drawn around the midpoint of its base.
import {
  drawCircle,
  drawAt,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  drawTranslucent,
} from './shapes';

const TIMBER = '#38231b';
const CEDAR = '#8a5230';
const LAMPLIGHT = '#ffd686';
const STONE = '#8b8782';
const SLATE = '#343c45';
const TRIM = '#f6efe2';

const drawWindow = (x, y, width, height, frameColor = TIMBER) => [
  drawRect(x - 2.5, y - 2.5, width + 5, height + 5, frameColor, 2),
  drawRect(x, y, width, height, LAMPLIGHT),
  drawStroke(`M${x + width / 2} ${y}v${height}M${x} ${y + height / 2}h${width}`, frameColor, 2),
];

const drawRoof = (pathData, color, { hasSnow }) => [
  drawStroke(pathData, color, 11),
  hasSnow ? drawAt(0, -7, 1, drawStroke(pathData, 'white', 7)) : [],
];

const drawChimney = (x, y) => [
  drawRect(x, y, 18, 60, STONE),
  drawRect(x - 3, y - 3, 24, 6, SLATE, 2),
  drawTranslucent(0.45, drawStroke(`M${x + 9} ${y - 12}q-9 -11 2 -19t4 -20`, 'white', 6)),
];

const drawAFrame = (palette) => [
  drawPath('M-80 0L0 -160L80 0Z', CEDAR),
  drawPath('M-52 -10L0 -120L52 -10Z', LAMPLIGHT),
  drawStroke('M-32 -62H32M0 -62V-8', CEDAR, 9),
  drawRoof('M-82 -2L0 -162L82 -2', TIMBER, palette),
  drawRect(-100, -6, 200, 10, TIMBER, 3),
];

const drawLogCabin = (palette) => [
  drawChimney(44, -138),
  drawPath('M-88 0V-72L0 -128L88 -72V0Z', '#a2663a'),
  drawRepeated(6, (index) => drawRect(-95, -12 - index * 12, 190, 10.5, CEDAR, 5)),
  drawRoof('M-106 -64L0 -130L106 -64', TIMBER, palette),
  drawWindow(-70, -52, 34, 28),
  drawWindow(36, -52, 34, 28),
  drawWindow(-11, -103, 22, 20),
  drawRect(-16, -54, 32, 54, '#1f5a44', 3),
  drawCircle(9, -26, 2.5, LAMPLIGHT),
];

const drawChalet = (palette) => [
  drawChimney(-70, -160),
  drawPath('M-96 0V-104L0 -152L96 -104V0Z', CEDAR),
  drawRect(-96, -52, 192, 52, TRIM),
  drawPath('M-62 -62V-100L0 -131L62 -100V-62Z', LAMPLIGHT),
  drawStroke('M-31 -62V-116M0 -62V-132M31 -62V-116M-62 -99H62', CEDAR, 4),
  drawStroke('M-104 -76H104M-104 -54H104', TIMBER, 5),
  drawRepeated(14, (index) => drawStroke(`M${index * 16 - 104} -76v22`, TIMBER, 2.5)),
  drawRoof('M-118 -96L0 -154L118 -96', TIMBER, palette),
  drawWindow(-76, -38, 38, 22),
  drawWindow(38, -38, 38, 22),
  drawRect(-14, -41, 28, 41, TIMBER, 3),
];

const drawModernHouse = (palette) => [
  drawRect(-112, -62, 214, 62, SLATE),
  drawPath('M-52 -62V-116L116 -136V-62Z', '#c08a55'),
  drawRepeated(4, (index) => drawRect(index * 31 - 102, -51, 28, 45, LAMPLIGHT)),
  drawRepeated(3, (index) => drawRect(index * 33 + 8, -112, 30, 38, LAMPLIGHT)),
  drawRepeated(4, (index) => drawStroke(`M${index * 11 - 41} -114v50`, CEDAR, 2)),
  drawRect(52, -50, 26, 50, '#d9762f'),
  drawStroke('M-122 -62H116', TIMBER, 6),
  drawRoof('M-64 -116L126 -138', SLATE, palette),
];

const drawFarmhouse = (palette) => [
  drawChimney(56, -126),
  drawRect(0, -60, 108, 60, '#e3dac8'),
  drawPath('M0 -98H96L120 -56H0Z', palette.hasSnow ? 'white' : SLATE),
  drawPath('M-100 0V-98L-42 -150L16 -98V0Z', TRIM),
  drawRoof('M-110 -92L-42 -152L26 -92', SLATE, palette),
  [-82, -26].map((x) => [drawWindow(x, -48, 24, 32, SLATE), drawWindow(x, -96, 24, 28, SLATE)]),
  drawCircle(-42, -120, 7, SLATE),
  drawRect(28, -46, 22, 46, '#a53d35', 2),
  drawWindow(72, -46, 24, 20, SLATE),
  drawStroke('M60 -54V-2M110 -54V-2M60 -18H110M73 -18V-2M85 -18V-2M97 -18V-2', 'white', 3.5),
];

const drawBarn = (palette) => [
  drawPath('M-84 0V-76L-56 -128L0 -154L56 -128L84 -76V0Z', '#a8412f'),
  drawRepeated(9, (index) => drawStroke(`M${index * 18 - 72} -2V-74`, '#933626', 2)),
  drawRoof('M-93 -66L-58 -130L0 -156L58 -130L93 -66', SLATE, palette),
  drawWindow(-30, -62, 60, 59, TRIM),
  drawWindow(-15, -120, 30, 30, TRIM),
  [-68, 48].map((x) => drawWindow(x, -52, 20, 26, TRIM)),
];

const drawTownhouses = (palette) =>
  ['#4d7484', '#c9924f', '#9c4a3a'].map((wallColor, index) =>
    drawAt(index * 74 - 74, 0, 1, [
      drawPath('M-37 0V-104L0 -142L37 -104V0Z', wallColor),
      drawRoof('M-38 -104L0 -143L38 -104', SLATE, palette),
      drawWindow(-17, -100, 34, 30, TRIM),
      drawWindow(6, -44, 20, 24, TRIM),
      drawRect(-26, -46, 21, 46, TIMBER, 2),
    ]),
  );

export const BUILDINGS = {
  aFrame: drawAFrame,
  logCabin: drawLogCabin,
  chalet: drawChalet,
  modern: drawModernHouse,
  farmhouse: drawFarmhouse,
  barn: drawBarn,
  townhouse: drawTownhouses,
};
