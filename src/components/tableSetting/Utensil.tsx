import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';

const VIEW_BOX = { width: 20, height: 100 };

const PATHS = {
  fork: 'M3 3.5a1.3 1.3 0 0 1 2.6 0V20h3.1V3.5a1.3 1.3 0 0 1 2.6 0V20h3.1V3.5a1.3 1.3 0 0 1 2.6 0V25c0 6-5 7-5 13l1.5 56a3.5 3.5 0 0 1-7 0L8 38c0-6-5-7-5-13z',
  knife:
    'M6.5 4c0-3 3-2.5 4.5 0 4 7 5.5 24 5 44 0 3-4 3-4 6l1.5 40a3.5 3.5 0 0 1-7 0z',
};

interface UtensilProps {
  kind: keyof typeof PATHS;
  height: number;
}

export function Utensil({ kind, height }: UtensilProps) {
  const { colors } = useTheme();
  return (
    <Svg
      width={(height * VIEW_BOX.width) / VIEW_BOX.height}
      height={height}
      viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
    >
      <Path
        d={PATHS[kind]}
        transform="translate(1 1.5)"
        fill={colors.scrim}
        fillOpacity={0.3}
      />
      <Path d={PATHS[kind]} fill={colors.tableware} />
    </Svg>
  );
}
