import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

const FRAME_MS = 450;

/** The loop rests on the newest frame, which is the one that matters most. */
const NEWEST_FRAME_MS = 1500;

export interface Playback {
  index: number;
  isPlaying: boolean;
  toggle: () => void;
  pauseAt: (index: number) => void;
}

/** Starts on the newest frame, and plays unless the phone asks for less motion. */
export function usePlayback(frameCount: number): Playback {
  const newest = frameCount - 1;
  const isFocused = useIsFocused();
  const [isPlaying, setIsPlaying] = useState(false);
  const [position, setPosition] = useState(newest);
  const index = Math.min(position, newest);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => setIsPlaying(!isReduced));
  }, []);

  useEffect(() => {
    if (!isPlaying || !isFocused) return;
    const isNewest = index === newest;
    const timer = setTimeout(
      () => setPosition(isNewest ? 0 : index + 1),
      isNewest ? NEWEST_FRAME_MS : FRAME_MS,
    );
    return () => clearTimeout(timer);
  }, [isPlaying, isFocused, index, newest]);

  return {
    index,
    isPlaying,
    toggle: () => setIsPlaying(!isPlaying),
    pauseAt: (chosen) => {
      setIsPlaying(false);
      setPosition(chosen);
    },
  };
}
