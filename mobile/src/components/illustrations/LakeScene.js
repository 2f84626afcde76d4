import { useId } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { scenePalettes } from '../../theme';
import { SCENE_SUBJECTS } from './sceneSubjects';

const PINE_PATH = 'M0-60l12 19H7l12 17h-7L25-6H3v8h-6v-8h-22l13-18h-7l12-17h-5z';
const PINES = [
  { x: 16, y: 199, scale: 1 },
  { x: 222, y: 177, scale: 0.85 },
  { x: 338, y: 172, scale: 1.35 },
  { x: 372, y: 180, scale: 1.05 },
];

/**
 * The app's flat landscape. It fills its parent, cropped like a cover photo.
 *
 * @param {{ palette?: keyof scenePalettes, subject?: keyof SCENE_SUBJECTS, isCloseUp?: boolean }} props
 */
export function LakeScene({ palette = 'day', subject = 'cabin', isCloseUp }) {
  const colors = scenePalettes[palette];
  const gradientId = useId();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={isCloseUp ? '170 16 220 184' : '0 0 390 200'}
      preserveAspectRatio="xMidYMax slice"
      aria-hidden
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.skyTop} />
          <Stop offset="0.62" stopColor={colors.skyBottom} />
        </LinearGradient>
      </Defs>
      <Rect width={390} height={200} fill={`url(#${gradientId})`} />
      <Circle cx={isCloseUp ? 226 : 128} cy={92} r={isCloseUp ? 18 : 24} fill={colors.sun} />
      <Path
        d="M0 106C45 78 85 90 128 102S210 110 255 86S350 66 390 90V200H0z"
        fill={colors.farHill}
      />
      <Path
        d="M0 130C60 102 110 116 170 126S270 124 310 118S370 118 390 124V200H0z"
        fill={colors.nearHill}
      />
      <Rect y={146} width={390} height={54} fill={colors.lake} />
      <Path
        d="M70 158h56M92 168h54M68 178h38"
        stroke={colors.sun}
        strokeWidth={2}
        strokeLinecap="round"
        opacity={0.8}
      />
      <Path d="M140 200C190 172 270 160 390 166V200z" fill={colors.shore} />
      {PINES.map(({ x, y, scale }) => (
        <Path
          key={x}
          d={PINE_PATH}
          transform={`translate(${x} ${y}) scale(${scale})`}
          fill={colors.pine}
        />
      ))}
      <G transform="translate(280 175)">{SCENE_SUBJECTS[subject]}</G>
    </Svg>
  );
}
