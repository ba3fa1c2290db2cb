import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { faVideoSlash } from '@fortawesome/free-solid-svg-icons/faVideoSlash';
import { VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { EmptyState } from '../../components/EmptyState';
import { IconCircle } from '../../components/IconCircle';
import { Photo } from '../../components/Photo';
import type { Media, MediaKind } from '../../domain/visit';
import { useMediaUri } from '../../store/useMediaUri';

const MISSING_ICONS = { photo: faImage, video: faVideoSlash };

function MissingMedia({ kind }: { kind: MediaKind }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  return (
    <View style={{ width }}>
      <EmptyState
        illustration={
          <IconCircle icon={MISSING_ICONS[kind]} tone="neutral" size={80} />
        }
        title={t(`mediaViewer.missing.${kind}`)}
        message={t('mediaViewer.missing.message')}
      />
    </View>
  );
}

function AutoplayVideo({ player }: { player: VideoPlayer }) {
  useEffect(() => {
    player.play();
  }, [player]);
  return (
    <VideoView
      player={player}
      nativeControls={false}
      // Android's default SurfaceView ignores the gallery's clipping and the screen's fade.
      surfaceType="textureView"
      playsInline
      style={styles.layer}
    />
  );
}

interface MediaPageProps {
  media: Media;
  /** Read by screen readers. */
  label: string;
  /** Set only for the video that is on screen; another video shows its thumbnail. */
  playback: { player: VideoPlayer; hasFailed: boolean } | null;
}

export function MediaPage({ media, label, playback }: MediaPageProps) {
  const windowSize = useWindowDimensions();
  const getMediaUri = useMediaUri();
  const [hasPhotoFailed, setHasPhotoFailed] = useState(false);
  if (hasPhotoFailed || playback?.hasFailed) {
    return <MissingMedia kind={media.kind} />;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={fitContainer(media.width / media.height, windowSize)}
    >
      <Photo
        uri={getMediaUri(media.thumbnailFileName)}
        contentFit="contain"
        style={styles.layer}
      />
      {media.kind === 'photo' && (
        <Photo
          uri={getMediaUri(media.fileName)}
          contentFit="contain"
          allowDownscaling={false}
          onError={() => setHasPhotoFailed(true)}
          style={styles.layer}
        />
      )}
      {playback && <AutoplayVideo player={playback.player} />}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', width: '100%', height: '100%' },
});
