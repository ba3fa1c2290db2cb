import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { scheduleOnRN } from 'react-native-worklets';
import {
  Gallery,
  type GalleryRefType,
  type VerticalPullOptions,
} from 'react-native-zoom-toolkit';
import type { Media, Visit } from '../../domain/visit';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useMediaUri } from '../../store/useMediaUri';
import { SPACING } from '../../theme/tokens';
import { MediaPage } from './MediaPage';
import { useLoopingPlayer } from './useLoopingPlayer';
import { VideoControls } from './VideoControls';
import { ViewerBars } from './ViewerBars';

const MAX_ZOOM_SCALE = 4;

/** A downward swipe further or faster than these closes the viewer. */
const CLOSE_DISTANCE = 100;
const CLOSE_VELOCITY = 900;

interface MediaGalleryProps {
  /** Has at least one media item. */
  visit: Visit;
  initialIndex: number;
}

export function MediaGallery({ visit, initialIndex }: MediaGalleryProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const getMediaUri = useMediaUri();
  const galleryRef = useRef<GalleryRefType>(null);
  const [activeIndex, setActiveIndex] = useState(initialIndex);
  const [areBarsVisible, setAreBarsVisible] = useState(true);

  const activeMedia = visit.media[activeIndex];
  const video = isFocused && activeMedia?.kind === 'video' ? activeMedia : null;
  const playback = useLoopingPlayer(video && getMediaUri(video.fileName));

  const getLabel = (media: Media, index: number) =>
    t(`mediaViewer.item.${media.kind}`, {
      position: index + 1,
      total: visit.media.length,
    });
  useAnnouncement(activeMedia && getLabel(activeMedia, activeIndex));

  const close = useCallback(() => {
    // The gallery reports a released pull on every frame of its return animation.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }, [navigation]);

  const handleVerticalPull = useCallback(
    ({ released, translateY, velocityY }: VerticalPullOptions) => {
      'worklet';
      if (
        released &&
        (translateY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY)
      ) {
        scheduleOnRN(close);
      }
    },
    [close],
  );

  function selectIndex(index: number) {
    // The gallery reports its index only after a round trip to the UI thread.
    setActiveIndex(index);
    galleryRef.current?.setIndex(index);
  }

  const toggleBars = useCallback(
    () => setAreBarsVisible(areVisible => !areVisible),
    [],
  );

  return (
    <View style={styles.fill} onAccessibilityEscape={close}>
      <Gallery
        ref={galleryRef}
        data={visit.media}
        keyExtractor={media => media.id}
        renderItem={(media, index) => (
          <View collapsable={false} aria-hidden={index !== activeIndex}>
            <MediaPage
              media={media}
              label={getLabel(media, index)}
              playback={media === video ? playback : null}
            />
          </View>
        )}
        initialIndex={initialIndex}
        windowSize={3}
        gap={SPACING.lg}
        maxScale={MAX_ZOOM_SCALE}
        tapOnEdgeToItem={false}
        onIndexChange={setActiveIndex}
        onTap={toggleBars}
        onVerticalPull={handleVerticalPull}
      />
      {areBarsVisible && (
        <ViewerBars
          visit={visit}
          activeIndex={activeIndex}
          onSelectIndex={selectIndex}
          onClose={close}
        >
          {video && !playback.hasFailed && (
            <VideoControls
              key={video.id}
              player={playback.player}
              durationSec={video.durationSec}
            />
          )}
        </ViewerBars>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
