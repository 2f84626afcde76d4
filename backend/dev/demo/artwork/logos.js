import { drawAt, drawDocument, drawRect } from './shapes';

/** Marks on a 100 by 100 grid, by co-host key. drawLogo defines the classes. */
const MARKS = {
  laurel: `<circle class="accent" cx="68" cy="31" r="8"/><path d="M18 62L40 28L55 51L63 42L82 62Z"/>
    <path d="M49 79Q34 82 25 68Q41 65 49 79ZM51 79Q66 82 75 68Q59 65 51 79Z"/>`,
  twinPines: `<path d="M37 20L51 45H45L56 68H40V79H34V68H18L29 45H23Z"/>
    <path class="accent" d="M67 34L78 53H74L83 70H70V79H64V70H59L56 60L60 53H56Z"/>`,
  blueMountain: `<path class="line" d="M18 72L43 28L68 72ZM59 54L66 44L83 72H68"/>
    <path class="accent" d="M43 50L52 66H34Z"/>`,
  summit: `<circle class="line" cx="50" cy="50" r="30"/><circle class="accent" cx="61" cy="38" r="6"/>
    <path d="M25 67L43 41L55 58L62 51L75 67Q50 93 25 67Z"/>`,
  harmony: `<path d="M50 20L82 48H74V78H26V48H18Z"/>
    <path class="cutout" d="M50 69Q30 56 39 48Q46 44 50 51Q54 44 61 48Q70 56 50 69Z"/>`,
  boulder: `<ellipse cx="50" cy="69" rx="28" ry="10"/><ellipse cx="47" cy="48" rx="19" ry="9"/>
    <ellipse class="accent" cx="52" cy="30" rx="11" ry="7"/>`,
  blackBear: `<path d="M50 48Q62 48 70 66Q72 80 50 75Q28 80 30 66Q38 48 50 48Z"/>
    <circle cx="25" cy="47" r="7"/><circle cx="40" cy="32" r="8"/>
    <circle cx="60" cy="32" r="8"/><circle cx="75" cy="47" r="7"/>`,
  lantern: `<path class="line" d="M37 36H63L68 74H32ZM30 78H70M40 34Q40 19 50 19T60 34"/>
    <path class="accent" d="M50 45Q64 64 50 67Q36 64 50 45Z"/>`,
  switchback: `<path class="line" d="M24 77H66a9 9 0 0 0 0 -18H38a9 9 0 0 1 0 -18H57V20"/>
    <path class="accent" d="M60 18L78 26L60 34Z"/>`,
  firefly: `<circle class="accent" cx="50" cy="67" r="12"/><circle cx="50" cy="29" r="7"/>
    <path d="M48 39Q22 34 18 58Q42 62 48 39ZM52 39Q78 34 82 58Q58 62 52 39Z"/>`,
  snowline: [0, 60, 120, 180, 240, 300].map(
    (angle) =>
      `<path class="line" transform="rotate(${angle} 50 50)" d="M50 50V20M42 25L50 33L58 25"/>`,
  ),
  redCanoe: `<circle class="accent" cx="50" cy="33" r="11"/>
    <path d="M15 44Q50 58 85 44Q82 65 50 65T15 44Z"/><path class="line" d="M28 75H50M60 75H72"/>`,
  spareKey: `<path class="line" d="M50 18L67 32V47H33V32ZM50 47V82M50 66H61M50 77H64"/>
    <circle class="accent" cx="50" cy="35" r="5"/>`,
  hearth: `<path d="M52 17Q80 48 72 66Q66 81 50 81T27 62Q26 48 38 37Q44 50 52 17Z"/>
    <path class="accent" d="M51 50Q70 74 50 77Q33 74 51 50Z"/>`,
  acorn: `<path class="accent" d="M24 47Q24 27 47 27V18H54V27Q76 27 76 47Z"/>
    <path d="M29 51H71Q71 74 50 83Q29 74 29 51Z"/>`,
  riverbend: `<path class="accent" d="M32 43a18 18 0 0 1 36 0Z"/>
    <path class="line" d="M20 56q10 -8 20 0t20 0t20 0M20 71q10 -8 20 0t20 0t20 0"/>`,
  threeFalls: `<path class="line" d="M24 24H52Q68 24 68 40V64M24 36H44Q55 36 55 47V64M24 48H35Q42 48 42 55V64"/>
    <rect class="accent" x="30" y="72" width="50" height="7" rx="3.5"/>`,
  nightOwl: `<path d="M24 22L38 30H62L76 22V54Q76 80 50 80T24 54Z"/>
    <circle class="cutout" cx="39" cy="47" r="7"/><circle class="cutout" cx="61" cy="47" r="7"/>
    <path class="accent" d="M44 56H56L50 67Z"/>`,
  bigLake: `<path d="M52 18L78 62H52ZM22 67H80L70 79H32Z"/><path class="accent" d="M47 30V62H25Z"/>`,
  porchLight: `<circle class="accent" cx="50" cy="54" r="11"/><path d="M26 51Q28 32 47 30V17H53V30Q72 32 74 51Z"/>
    <path class="line" d="M50 74V82M33 66L27 73M67 66L73 73"/>`,
  fernHollow: `<path class="accent" d="M50 15Q60 28 50 39Q40 28 50 15Z"/><path class="line" d="M50 46V82"/>
    <path d="M50 53Q31 53 29 35Q47 35 50 53Q53 35 71 35Q69 53 50 53Z"/>
    <path d="M50 74Q26 76 21 55Q45 53 50 74Q55 53 79 55Q74 76 50 74Z"/>`,
  wallenpaupack: `<path class="line" d="M50 34V79M38 44H62M24 58Q28 79 50 79T76 58"/>
    <circle class="accent" cx="50" cy="27" r="8"/>`,
  grayFox: `<path class="accent" d="M22 21L41 35H59L78 21L80 54L50 80L20 54Z"/>
    <path d="M20 54Q44 50 50 80Q56 50 80 54L50 80Z"/>
    <circle class="cutout" cx="39" cy="50" r="3"/><circle class="cutout" cx="61" cy="50" r="3"/>`,
};

export const drawLogo = (cohostKey, backgroundColor) =>
  drawDocument(256, 256, [
    `<style>
       svg { fill: #fbf5e9 }
       .accent { fill: #f4b942 }
       .cutout { fill: ${backgroundColor} }
       .line { fill: none; stroke: #fbf5e9; stroke-width: 5; stroke-linecap: round; stroke-linejoin: round }
     </style>`,
    drawRect(0, 0, 256, 256, backgroundColor),
    drawAt(0, 0, 2.56, MARKS[cohostKey]),
  ]);
