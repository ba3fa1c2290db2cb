import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';

const MINOR_STREETS =
  'M-60 20H420M-60 85H420M-60 215H420M-60 280H420M-60 410H420M-60 475H420M-10 -60V540M50 -60V540M170 -60V540M230 -60V540M350 -60V540';
const MAJOR_STREETS =
  'M-60 150H420M-60 345H420M110 -60V540M290 -60V540M-60 60L420 440';
const PARKS = 'M50 20h60v65h-60zM-10 215h120v65h-120zM290 345h60v130h-60z';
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
        <Path d={PARKS} fill={colors.beenPin} opacity={0.22} />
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
