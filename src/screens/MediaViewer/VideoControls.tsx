import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { faVolumeHigh } from '@fortawesome/free-solid-svg-icons/faVolumeHigh';
import { faVolumeXmark } from '@fortawesome/free-solid-svg-icons/faVolumeXmark';
import type { VideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { formatDuration } from '../../i18n/formatDuration';
import { SPACING } from '../../theme/tokens';

interface VideoControlsProps {
  player: VideoPlayer;
  durationSec: number | null;
}

/** Replaces the native controls, which the gallery's gesture layer would cover. */
export function VideoControls({ player, durationSec }: VideoControlsProps) {
  const { t } = useTranslation();
  const [isPlaying, setIsPlaying] = useState(false);
  const [isMuted, setIsMuted] = useState(false);
  const [elapsedSec, setElapsedSec] = useState(0);

  useEffect(() => {
    const subscriptions = [
      player.addListener('playingChange', event =>
        setIsPlaying(event.isPlaying),
      ),
      player.addListener('mutedChange', event => setIsMuted(event.muted)),
      player.addListener('timeUpdate', event =>
        setElapsedSec(event.currentTime),
      ),
    ];
    setIsPlaying(player.playing);
    setIsMuted(player.muted);
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, [player]);

  return (
    <View style={styles.controls}>
      <IconButton
        icon={isPlaying ? faPause : faPlay}
        label={t(isPlaying ? 'mediaViewer.pause' : 'mediaViewer.play')}
        onPress={() => (isPlaying ? player.pause() : player.play())}
      />
      <View style={styles.progress}>
        <ProgressBar
          fraction={durationSec ? Math.min(elapsedSec / durationSec, 1) : 0}
          label={t('mediaViewer.progress')}
          height={4}
          color="text"
        />
      </View>
      <Text variant="footnote" isTabular maxFontSizeMultiplier={1.5}>
        {formatDuration(elapsedSec)}
      </Text>
      <IconButton
        icon={isMuted ? faVolumeXmark : faVolumeHigh}
        label={t(isMuted ? 'mediaViewer.unmute' : 'mediaViewer.mute')}
        onPress={() => {
          player.muted = !isMuted;
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  progress: { flex: 1 },
});
