import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

export const SPEEDS = [1, 4, 16];
const FRAME_INTERVAL_MS = 100;
/** 1× shows one recorded point, that is 15 seconds of driving, each second. */
const BASE_RATE = 15;

export interface Player {
  offset: number;
  isPlaying: boolean;
  speed: number;
  setSpeed: (speed: number) => void;
  seekTo: (offset: number) => void;
  togglePlaying: () => void;
}

export function usePlayer(durationMs: number): Player {
  const [offset, seekTo] = useState(0);
  const [speed, setSpeed] = useState(4);
  const [isStarted, setIsStarted] = useState(false);
  const isPlaying = useIsFocused() && isStarted && offset < durationMs;

  useEffect(() => {
    if (!isPlaying) return undefined;
    const step = FRAME_INTERVAL_MS * BASE_RATE * speed;
    const timer = setInterval(() => seekTo((current) => Math.min(durationMs, current + step)), FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [durationMs, isPlaying, speed]);

  function togglePlaying(): void {
    if (offset >= durationMs) seekTo(0);
    setIsStarted(!isPlaying);
  }

  return { offset, isPlaying, speed, setSpeed, seekTo, togglePlaying };
}
