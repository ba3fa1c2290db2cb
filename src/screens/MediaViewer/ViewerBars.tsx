import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Text } from '../../components/Text';
import type { Visit } from '../../domain/visit';
import { useFormatters } from '../../hooks/useFormatters';
import { useDiaryState } from '../../store/DiaryContext';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';

interface ViewerBarsProps {
  visit: Visit;
  activeIndex: number;
  onSelectIndex: (index: number) => void;
  onClose: () => void;
  /** Drawn above the caption. */
  children: ReactNode;
}

/** The counter and Close at the top; the caption, Previous and Next at the bottom. */
export function ViewerBars({
  visit,
  activeIndex,
  onSelectIndex,
  onClose,
  children,
}: ViewerBarsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatLongDate } = useFormatters();
  const insets = useSafeAreaInsets();
  const placeName = useDiaryState(
    state => state.places.get(visit.placeId)?.name,
  );
  const total = visit.media.length;
  const fill = { backgroundColor: colors.scrim };
  return (
    <>
      <View style={[styles.topBar, fill, { paddingTop: insets.top }]}>
        <NavigationHeader
          title={t('mediaViewer.counter', { position: activeIndex + 1, total })}
          leading="close"
          onLeadingPress={onClose}
        />
      </View>
      <View
        style={[
          styles.bottomBar,
          fill,
          { paddingBottom: insets.bottom + SPACING.md },
        ]}
      >
        {children}
        <View style={styles.captionRow}>
          {total > 1 && (
            <IconButton
              icon={faChevronLeft}
              label={t('mediaViewer.previous')}
              isDisabled={activeIndex === 0}
              onPress={() => onSelectIndex(activeIndex - 1)}
            />
          )}
          <View accessible style={styles.caption}>
            <Text
              variant="headline"
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}
            >
              {placeName}
            </Text>
            <Text variant="caption" align="center" maxFontSizeMultiplier={1.5}>
              {formatLongDate(visit.date)}
            </Text>
          </View>
          {total > 1 && (
            <IconButton
              icon={faChevronRight}
              label={t('mediaViewer.next')}
              isDisabled={activeIndex === total - 1}
              onPress={() => onSelectIndex(activeIndex + 1)}
            />
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  topBar: { position: 'absolute', top: 0, left: 0, right: 0 },
  bottomBar: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    right: 0,
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  captionRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  caption: { flex: 1 },
});
