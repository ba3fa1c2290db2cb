import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { ListCollage } from './ListCollage';
import type { PicturedPlace } from './PlaceImage';
import { Text } from './Text';

const COLLAGE_WINDOW_FRACTION = 0.2;

interface ListHeaderProps {
  name: string;
  summary: string;
  places: readonly PicturedPlace[];
}

/** The collage, name and summary above the places of a list. */
export function ListHeader({ name, summary, places }: ListHeaderProps) {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.header}>
      {places.length > 0 && (
        <ListCollage
          places={places}
          height={Math.round(height * COLLAGE_WINDOW_FRACTION)}
          style={styles.collage}
        />
      )}
      <Text role="heading" variant="pageTitle" maxFontSizeMultiplier={1.4}>
        {name}
      </Text>
      <Text variant="subhead" color="muted">
        {summary}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2, paddingVertical: SPACING.xs },
  collage: { marginBottom: SPACING.md },
});
