import { faImages } from '@fortawesome/free-solid-svg-icons/faImages';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { FieldError } from '../../components/FieldError';
import { Icon } from '../../components/Icon';
import { ProBadge } from '../../components/ProBadge';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getMediaLimit } from '../../domain/mediaLimits';
import { useIsPro } from '../../store/useIsPro';
import { MaxFontScaleContext } from '../../theme/MaxFontScaleContext';
import { useTheme } from '../../theme/ThemeProvider';
import { GUTTER, RADII, SPACING } from '../../theme/tokens';
import { MediaTile } from './MediaTile';
import type { VisitMedia } from './useVisitMedia';

const COLUMN_COUNT = 4;
const MAX_TILE_SIZE = 112;

function getTileSize(windowWidth: number): number {
  const spacingWidth = 2 * GUTTER + (COLUMN_COUNT - 1) * SPACING.sm;
  return Math.min(
    MAX_TILE_SIZE,
    Math.floor((windowWidth - spacingWidth) / COLUMN_COUNT),
  );
}

/** A larger Pro badge is wider than its tile. */
const MAX_BADGE_FONT_SCALE = 1.3;

interface MediaFieldProps {
  media: VisitMedia;
}

export function MediaField({ media }: MediaFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isPro = useIsPro();
  const tileSize = getTileSize(useWindowDimensions().width);
  const { items, pendingCount, failedCount } = media;
  const limit = getMediaLimit(isPro);
  const isEmpty = items.length === 0;
  const addLabel = t(`visitEditor.media.${isPro ? 'addMedia' : 'addPhotos'}`);
  const tileStyle = [styles.tile, { minWidth: tileSize, minHeight: tileSize }];

  function formatDetail() {
    if (pendingCount > 0) {
      return t('visitEditor.media.preparingCount', { count: pendingCount });
    }
    // A visit keeps more than the free limit after Pro lapses.
    return items.length > limit
      ? String(items.length)
      : t('visitEditor.media.count', { count: items.length, limit });
  }

  return (
    <View style={styles.field}>
      <SectionHeader
        size="small"
        title={t(`visitEditor.media.${isPro ? 'proTitle' : 'photosTitle'}`)}
        detail={formatDetail()}
      />
      <View style={styles.grid}>
        {items.map((item, index) => (
          <MediaTile
            key={item.id}
            item={item}
            number={index + 1}
            size={tileSize}
            onRemove={() => media.removeItem(item)}
          />
        ))}
        {Array.from({ length: pendingCount }, (_, index) => (
          <View
            key={index}
            style={[tileStyle, { backgroundColor: colors.surface }]}
          >
            <ActivityIndicator
              aria-label={t('visitEditor.media.preparing')}
              color={colors.primary}
            />
          </View>
        ))}
        {pendingCount === 0 && (
          <Touchable
            aria-label={addLabel}
            aria-busy={media.isAdding}
            onPress={media.addItems}
            style={[
              tileStyle,
              styles.addTile,
              isEmpty && styles.fullWidthTile,
              { borderColor: colors.controlBorder },
            ]}
          >
            {media.isAdding ? (
              <ActivityIndicator aria-hidden color={colors.primary} />
            ) : (
              <Icon
                icon={isEmpty ? faImages : faPlus}
                size={20}
                color="primary"
              />
            )}
            {isEmpty && (
              <Text
                variant="callout"
                weight="medium"
                color="primary"
                align="center"
              >
                {addLabel}
              </Text>
            )}
            {!isPro && items.length >= limit && (
              <MaxFontScaleContext value={MAX_BADGE_FONT_SCALE}>
                <ProBadge />
              </MaxFontScaleContext>
            )}
          </Touchable>
        )}
      </View>
      {failedCount > 0 && (
        <FieldError
          message={t('visitEditor.media.failed', { count: failedCount })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: SPACING.sm,
  },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: SPACING.xs,
    borderRadius: RADII.md,
  },
  fullWidthTile: { width: '100%' },
  addTile: { borderWidth: 1, borderStyle: 'dashed' },
});
