import Svg, { G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';

const MINOR_STREETS =
  'M-60 20H420M-60 85H420M-60 215H420M-60 280H420M-60 410H420M-60 475H420M-10 -60V540M50 -60V540M170 -60V540M230 -60V540M350 -60V540';
const MAJOR_STREETS =
  'M-60 150H420M-60 345H420M110 -60V540M290 -60V540M-60 60L420 440';
const RIVER = 'M380 20C280 50 250 110 275 190S300 340 190 400 90 470 60 520';

/** An invented street map that fills its parent. */
export function StreetBackdrop() {
  const { colors, isDark } = useTheme();
  const streetColor = isDark ? colors.raised : colors.card;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 340 460"
      preserveAspectRatio="xMidYMid slice"
    >
      <G transform="rotate(-10 170 230)" fill="none">
        <G fill={colors.beenPin} opacity={0.22}>
          <Rect x={50} y={20} width={60} height={65} />
          <Rect x={-10} y={215} width={120} height={65} />
          <Rect x={290} y={345} width={60} height={130} />
        </G>
        <Path
          d={RIVER}
          stroke={colors.primary}
          strokeWidth={26}
          opacity={0.2}
        />
        <Path d={MINOR_STREETS} stroke={streetColor} strokeWidth={3} />
        <Path d={MAJOR_STREETS} stroke={streetColor} strokeWidth={9} />
      </G>
    </Svg>
  );
}
