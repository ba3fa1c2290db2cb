import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Photo } from '../../components/Photo';
import { Touchable } from '../../components/Touchable';
import { VideoBadge } from '../../components/VideoBadge';
import type { Media } from '../../domain/visit';
import { useServices } from '../../services/ServicesContext';
import { getStagedPath, isStagedMedia } from '../../store/actions/media';
import { useMediaUri } from '../../store/useMediaUri';
import { useTheme } from '../../theme/ThemeProvider';
import { RADII, SPACING } from '../../theme/tokens';

interface MediaTileProps {
  item: Media;
  /** Starts at 1. */
  number: number;
  size: number;
  onRemove: () => void;
}

export function MediaTile({ item, number, size, onRemove }: MediaTileProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fileSystem } = useServices();
  const getMediaUri = useMediaUri();
  const uri = isStagedMedia(item)
    ? fileSystem.getDisplayUri(getStagedPath(item, item.thumbnailFileName))
    : getMediaUri(item.thumbnailFileName);

  return (
    <View>
      <Photo
        uri={uri}
        label={t(`visitEditor.media.${item.kind}`, { number })}
        style={[styles.photo, { width: size, height: size }]}
      />
      {item.kind === 'video' && <VideoBadge durationSec={item.durationSec} />}
      <Touchable
        aria-label={t(`visitEditor.media.remove.${item.kind}`, { number })}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <View style={[styles.badge, { backgroundColor: colors.scrim }]}>
          <Icon icon={faXmark} size={12} color="onMedia" />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: RADII.md },
  badge: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    padding: SPACING.xs,
  },
});
