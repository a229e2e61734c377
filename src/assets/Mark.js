import Svg, { Path } from 'react-native-svg';
import { colors } from '../theme';

// A warehouse gable over three stacked boxes.
export default function Mark({ size }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Path
        d="M4 42V17L24 6l20 11v25"
        fill="none"
        stroke={colors.card}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M20 22h8v8h-8zM13.5 35h8v8h-8zM26.5 35h8v8h-8z"
        fill={colors.card}
        stroke={colors.card}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
