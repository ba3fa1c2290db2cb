import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { MAP_LOGO_HEIGHT } from '../../services/views';
import { useTheme } from '../../theme/ThemeProvider';
import {
  DURATIONS_MS,
  GUTTER,
  RADII,
  SHADOWS,
  SPACING,
} from '../../theme/tokens';

const ANIMATION_CONFIG = { duration: DURATIONS_MS.normal };

/** The part of the handle's touch target that lies above the card. */
const HANDLE_OVERHANG = 20;

interface PreviewSheetProps {
  onClose: () => void;
  children: ReactNode;
}

/** A card that floats above the provider's logo and leaves the map usable. It is open while mounted. */
export function PreviewSheet({ onClose, children }: PreviewSheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <BottomSheet
      detached
      bottomInset={MAP_LOGO_HEIGHT}
      enablePanDownToClose
      animationConfigs={ANIMATION_CONFIG}
      onClose={onClose}
      // By default the sheet is one adjustable element, which hides its content from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={null}
      handleComponent={null}
      style={styles.sheet}
    >
      <BottomSheetView>
        <View
          role="region"
          aria-label={t('map.preview.label')}
          onAccessibilityEscape={onClose}
          style={styles.content}
        >
          <View style={[styles.card, { backgroundColor: colors.card }]} />
          <Touchable
            aria-label={t('map.preview.close')}
            onPress={onClose}
            style={styles.handleTarget}
          >
            <View style={[styles.handle, { backgroundColor: colors.border }]} />
          </Touchable>
          {children}
        </View>
      </BottomSheetView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: { marginHorizontal: SPACING.sm },
  card: {
    position: 'absolute',
    top: HANDLE_OVERHANG,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: RADII.lg,
    boxShadow: SHADOWS.floating,
  },
  content: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  handleTarget: {
    alignSelf: 'center',
    paddingTop: HANDLE_OVERHANG + SPACING.sm,
    paddingHorizontal: GUTTER,
  },
  handle: { width: 36, height: 5, borderRadius: RADII.pill },
});
