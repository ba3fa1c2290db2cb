import { EventEmitter } from 'node:events';
import { useEffect, useMemo } from 'react';

// Stands in for expo-video, whose player class jest-expo does not mock.

class FakeVideoPlayer {
  status = 'loading';
  playing = false;
  muted = false;
  private readonly emitter = new EventEmitter();

  constructor(readonly source: string | null) {}

  addListener(eventName: string, listener: (payload: unknown) => void) {
    this.emitter.on(eventName, listener);
    return { remove: () => this.emitter.off(eventName, listener) };
  }

  play() {
    this.playing = true;
    this.emitter.emit('playingChange', { isPlaying: true });
  }

  pause() {
    this.playing = false;
    this.emitter.emit('playingChange', { isPlaying: false });
  }

  failToLoad() {
    this.status = 'error';
    this.emitter.emit('statusChange', { status: this.status });
  }
}

/** The players that have a source and have not been released. */
export const activeVideoPlayers = new Set<FakeVideoPlayer>();

/** Like the real hook, releases the player when `source` changes or the component unmounts. */
export function useVideoPlayer(source: string | null): FakeVideoPlayer {
  const player = useMemo(() => new FakeVideoPlayer(source), [source]);
  useEffect(() => {
    if (player.source !== null) {
      activeVideoPlayers.add(player);
    }
    return () => void activeVideoPlayers.delete(player);
  }, [player]);
  return player;
}

export function VideoView() {
  return null;
}
