import { useEffect, useState } from 'react';

export interface BreathingPhase {
  instruction: string;
  durationMs: number;
  isInhale: boolean;
}

const INHALE_PHASE: BreathingPhase = {
  instruction: 'Breathe in',
  durationMs: 4_000,
  isInhale: true,
};
const EXHALE_PHASE: BreathingPhase = {
  instruction: 'Breathe out',
  durationMs: 6_000,
  isInhale: false,
};

const BREATH_COUNT = 6;
const PHASES = Array.from({ length: BREATH_COUNT }, () => [INHALE_PHASE, EXHALE_PHASE]).flat();

interface BreathingCycle {
  /** Undefined before the start, after a stop and after the last breath. */
  phase: BreathingPhase | undefined;
  startCycle: () => void;
  stopCycle: () => void;
}

export function useBreathingCycle(): BreathingCycle {
  const [remainingPhases, setRemainingPhases] = useState<readonly BreathingPhase[]>([]);

  useEffect(() => {
    const [phase, ...laterPhases] = remainingPhases;
    if (!phase) return;
    const timer = setTimeout(() => setRemainingPhases(laterPhases), phase.durationMs);
    return () => clearTimeout(timer);
  }, [remainingPhases]);

  return {
    phase: remainingPhases[0],
    startCycle: () => setRemainingPhases(PHASES),
    stopCycle: () => setRemainingPhases([]),
  };
}
