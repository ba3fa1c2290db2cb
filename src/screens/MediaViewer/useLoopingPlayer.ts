import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';

const TIME_UPDATE_INTERVAL_SEC = 0.25;

/** Loops the video at `uri`. Changing `uri` or unmounting releases the player, which stops it. */
export function useLoopingPlayer(uri: string | null) {
  const player = useVideoPlayer(uri, newPlayer => {
    if (uri !== null) {
      newPlayer.loop = true;
      newPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
    }
  });
  const [failedPlayer, setFailedPlayer] = useState<VideoPlayer | null>(null);

  useEffect(() => {
    const subscription = player.addListener('statusChange', ({ status }) => {
      if (status === 'error') {
        setFailedPlayer(player);
      }
    });
    // Loading can fail before the listener is added.
    if (player.status === 'error') {
      setFailedPlayer(player);
    }
    return () => subscription.remove();
  }, [player]);

  return { player, hasFailed: failedPlayer === player };
}
