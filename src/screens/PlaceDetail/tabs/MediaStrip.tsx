import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Photo } from '../../../components/Photo';
import { Touchable } from '../../../components/Touchable';
import { VideoBadge } from '../../../components/VideoBadge';
import type { Media, Visit } from '../../../domain/visit';
import { useMediaUri } from '../../../store/useMediaUri';
import { useTheme } from '../../../theme/ThemeProvider';
import { GUTTER, RADII, SPACING } from '../../../theme/tokens';

function Thumbnail({ media }: { media: Media }) {
  const { colors } = useTheme();
  const getMediaUri = useMediaUri();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <View
      aria-hidden
      style={[styles.thumbnail, { backgroundColor: colors.surface }]}
    >
      {hasFailed ? (
        <Icon icon={faImage} size={28} color="muted" />
      ) : (
        <Photo
          uri={getMediaUri(media.thumbnailFileName)}
          onError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {media.kind === 'video' && <VideoBadge durationSec={media.durationSec} />}
    </View>
  );
}

interface MediaStripProps {
  visit: Visit;
}

export function MediaStrip({ visit }: MediaStripProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      contentContainerStyle={styles.strip}
    >
      {visit.media.map((media, mediaIndex) => (
        <Touchable
          key={media.id}
          aria-label={t(`mediaViewer.item.${media.kind}`, {
            position: mediaIndex + 1,
            total: visit.media.length,
          })}
          onPress={() =>
            navigation.navigate('MediaViewer', {
              visitId: visit.id,
              mediaIndex,
            })
          }
        >
          <Thumbnail media={media} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { gap: SPACING.sm, paddingRight: GUTTER, paddingBottom: 10 },
  thumbnail: {
    width: 148,
    height: 112,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.md,
    overflow: 'hidden',
  },
});
