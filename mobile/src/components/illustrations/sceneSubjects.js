// What stands on the shore of a LakeScene. Each is drawn around x = 0, with the ground at y = 0.
import { Circle, G, Path, Rect } from 'react-native-svg';
import { subjectColors } from '../../theme';

const { timber, wood, light, accent } = subjectColors;

export const SCENE_SUBJECTS = {
  cabin: (
    <G>
      <Path
        d="M0-72L34 0H-34z"
        fill={wood}
        stroke={timber}
        strokeWidth={6}
        strokeLinejoin="round"
      />
      <Path d="M0-53L22-5H-22z" fill={light} />
      <Path d="M0-54V-4M-15-26H15" stroke={wood} strokeWidth={3.5} />
    </G>
  ),
  mailbox: (
    <G>
      <Rect x={-4} y={-36} width={8} height={38} rx={2} fill={timber} />
      <Path d="M-16-66H14a14 14 0 0 1 14 14v18H-16z" fill={wood} />
      <Path d="M-29-34v-19a13 13 0 0 1 26 0v19z" fill={timber} />
      <Rect x={-36} y={-54} width={26} height={17} rx={2} fill={light} />
      <Path d="M-35-52l12 8l12-8" stroke={wood} strokeWidth={1.6} fill="none" />
      <Path d="M9-46v-36h17v11H13v25z" fill={accent} />
    </G>
  ),
  signpost: (
    <G>
      <Rect x={-4} y={-78} width={8} height={80} rx={3} fill={timber} />
      <Path d="M-22-71H22l11 9l-11 9H-22z" fill={light} />
      <Path d="M22-47H-22l-11 9l11 9H22z" fill={accent} />
      <Path d="M-13-62H16" stroke={wood} strokeWidth={3} strokeLinecap="round" />
      <Path d="M-16-38H12" stroke={light} strokeWidth={3} strokeLinecap="round" />
    </G>
  ),
  lantern: (
    <G>
      <Circle cy={-30} r={36} fill={light} opacity={0.25} />
      <Circle cy={-64} r={8} stroke={timber} strokeWidth={3.5} fill="none" />
      <Rect x={-15} y={-48} width={30} height={42} fill={light} stroke={timber} strokeWidth={4} />
      <Path d="M-22-47l14-13H8l14 13zM-20-7H20V1H-20z" fill={timber} />
      <Path d="M0-38c9 11 9 23 0 23s-9-12 0-23z" fill={accent} />
    </G>
  ),
};
