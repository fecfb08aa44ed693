import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer, type VideoView } from 'expo-video';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { showsPicture } from '@/platform/playback';

/** A browser does not tell a video's frame rate. */
const USUAL_FRAME_RATE = 30;
const TICK_MS = 50;

export interface Controls {
  time: number;
  duration: number;
  isPlaying: boolean;
  isLoading: boolean;
  rate: number;
  loop: boolean;
  togglePlay: () => void;
  seek: (seconds: number) => void;
  step: (frames: number) => void;
  setRate: (rate: number) => void;
  setLoop: (loop: boolean) => void;
}

/** expo-video's player is driven by assignment. */
function apply(player: VideoPlayer, settings: Partial<VideoPlayer>): void {
  Object.assign(player, settings);
}

/** Plays `uri` in `view` as soon as it can, and calls `onFail` if it cannot. */
export function usePlayback(
  uri: string,
  view: RefObject<VideoView | null>,
  onFail: () => void,
): { player: VideoPlayer; controls: Controls } {
  const player = useVideoPlayer(uri);
  const hasStarted = useRef(false);
  const [clock, setClock] = useState({ time: 0, duration: 0 });
  const [isPlaying, setIsPlaying] = useState(false);
  const [isLoading, setIsLoading] = useState(true);
  const [{ playbackRate: rate, loop }, setSettings] = useState({ playbackRate: 1, loop: false });

  useEventListener(player, 'playingChange', (event) => setIsPlaying(event.isPlaying));
  useEventListener(player, 'statusChange', ({ status }) => {
    setIsLoading(status === 'loading');
    if (status === 'error') return onFail();
    if (status !== 'readyToPlay' || hasStarted.current) return;
    if (!showsPicture(view.current)) return onFail();
    hasStarted.current = true;
    player.play();
  });

  // On the web, the player's own time events would outlive the screen.
  useEffect(() => {
    const timer = setInterval(() => {
      const time = player.currentTime;
      const duration = Number.isFinite(player.duration) ? player.duration : 0;
      setClock((was) =>
        was.time === time && was.duration === duration ? was : { time, duration },
      );
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [player]);

  function seek(seconds: number): void {
    const time = Math.max(0, Math.min(seconds, clock.duration));
    apply(player, { currentTime: time });
    setClock({ ...clock, time });
  }

  function change(settings: { playbackRate: number } | { loop: boolean }): void {
    apply(player, settings);
    // On iOS, setting a rate also starts the player.
    if (!isPlaying) player.pause();
    setSettings((was) => ({ ...was, ...settings }));
  }

  const controls: Controls = {
    ...clock,
    isPlaying,
    isLoading,
    rate,
    loop,
    seek,
    setRate: (playbackRate) => change({ playbackRate }),
    setLoop: (on) => change({ loop: on }),
    togglePlay() {
      if (isPlaying) return player.pause();
      if (clock.time >= clock.duration - 1 / USUAL_FRAME_RATE) seek(0);
      player.play();
    },
    step(frames) {
      player.pause();
      const frameRate = player.videoTrack?.frameRate || USUAL_FRAME_RATE;
      // The middle of a frame, so that rounding never shows the same one twice.
      seek((Math.floor(player.currentTime * frameRate) + frames + 0.5) / frameRate);
    },
  };
  return { player, controls };
}
