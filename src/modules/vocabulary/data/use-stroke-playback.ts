import { useEffect, useState } from 'react';

import type { TimelineStep } from '../logic/stroke-timeline';

const STROKE_GAP_MS = 140;

interface PlaybackState {
  /** The index of the highlighted stroke. Past the last one, the whole word is shown. */
  stepIndex: number;
  isPlaying: boolean;
  /** Changes whenever a stroke must be drawn again from its start. */
  runNumber: number;
}

export function useStrokePlayback(timeline: readonly TimelineStep[], playsOnMount: boolean) {
  const [{ stepIndex, isPlaying, runNumber }, setState] = useState<PlaybackState>({
    stepIndex: playsOnMount ? 0 : timeline.length,
    isPlaying: playsOnMount,
    runNumber: 0,
  });
  const step = timeline[stepIndex];
  const delayMs = isPlaying && step ? step.durationMs + STROKE_GAP_MS : null;

  useEffect(() => {
    if (delayMs === null) return;
    const timer = setTimeout(
      () => setState((state) => ({ ...state, stepIndex: stepIndex + 1 })),
      delayMs,
    );
    return () => clearTimeout(timer);
  }, [delayMs, stepIndex, runNumber]);

  function stepBy(offset: 1 | -1): void {
    const positionCount = timeline.length + 1;
    const nextIndex = (stepIndex + offset + positionCount) % positionCount;
    setState({ stepIndex: nextIndex, isPlaying: false, runNumber });
  }

  function playFromCharacter(characterIndex: number): void {
    const firstIndex = timeline.findIndex((item) => item.characterIndex >= characterIndex);
    if (firstIndex < 0) return;
    setState({ stepIndex: firstIndex, isPlaying: true, runNumber: runNumber + 1 });
  }

  return { step, runNumber, stepBy, playFromCharacter };
}
