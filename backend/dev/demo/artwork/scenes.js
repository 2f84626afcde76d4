import { BUILDINGS } from './buildings';
import { drawBackdrop, drawSnowfall, LANDSCAPES } from './landscapes';
import { PALETTES } from './palettes';
import { ROOMS } from './rooms';
import {
  drawAt,
  drawCircle,
  drawDocument,
  drawGroup,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
} from './shapes';

const MIRROR_TRANSFORM = 'transform="translate(720 0) scale(-1 1)"';

export function drawExteriorScene({ building, landscape, palette, isMirrored }) {
  const colors = PALETTES[palette];
  const layers = [
    drawBackdrop(colors),
    LANDSCAPES[landscape](colors),
    drawAt(452, 386, 1.12, BUILDINGS[building](colors)),
    drawSnowfall(colors),
  ];
  return drawDocument(720, 480, drawGroup(layers, isMirrored ? MIRROR_TRANSFORM : ''));
}

export const drawRoomScene = ({ room, palette }) =>
  drawDocument(720, 480, ROOMS[room](PALETTES[palette]));

/** Bars stand for the text, so that the image needs no font. */
export const drawInsuranceCertificate = () =>
  drawDocument(480, 620, [
    drawRect(0, 0, 480, 620, '#fbf8f0'),
    drawStroke('M22 22H458V598H22Z', '#2c5a96', 3),
    drawPath('M88 54L120 66V96Q120 122 88 136Q56 122 56 96V66Z', '#2c5a96'),
    drawStroke('M74 94l10 11l19 -23', 'white', 6),
    drawRect(144, 72, 250, 18, '#2c5a96', 4),
    drawRect(144, 102, 160, 10, '#a9b4c2', 4),
    drawRepeated(8, (index) => [
      drawRect(56, 180 + index * 38, 96, 10, '#6d7785', 4),
      drawRect(180, 180 + index * 38, 240 - (index % 3) * 48, 10, '#c9ced4', 4),
    ]),
    drawStroke('M60 540q24 -52 30 -16t24 -6t26 0t44 -8M56 556H230', '#343c45', 2.5),
    drawCircle(380, 530, 36, '#e0a938'),
  ]);
