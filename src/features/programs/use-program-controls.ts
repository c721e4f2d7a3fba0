import {
  pauseActiveProgram,
  resumeProgram,
  startProgram,
} from '@/application/programs/program-operations';
import { usePromptHistory } from '@/application/prompts/use-prompt-history';
import { useOperation } from '@/application/runtime/use-operation';
import type { Program } from '@/domain/program';
import { useOverlay } from '@/shared/overlay/overlay-context';

/** A request asks for confirmation if it would pause another program or reset progress. */
interface ProgramControls {
  requestStart: () => void;
  requestResume: () => void;
  requestRestart: () => void;
  pauseProgram: () => void;
}

export function useProgramControls(program: Program): ProgramControls {
  const { showDialog } = useOverlay();
  const activeProgram = usePromptHistory()?.startedPrograms.find(
    ({ progress }) => progress.status === 'active',
  )?.program;
  const startOperation = useOperation(startProgram);
  const resumeOperation = useOperation(resumeProgram);
  const pauseOperation = useOperation(pauseActiveProgram);

  function confirmSwitch(activateProgram: () => void): void {
    if (!activeProgram) return activateProgram();
    showDialog({
      icon: 'program',
      title: 'Switch programs?',
      message: `“${activeProgram.title}” will be paused, and your place in it is kept.`,
      actions: [{ label: 'Pause it and switch', onPress: activateProgram }],
      dismissLabel: 'Not now',
    });
  }

  function requestStart(): void {
    confirmSwitch(() => startOperation.mutate(program));
  }

  function requestRestart(): void {
    const pauseText = activeProgram ? ` “${activeProgram.title}” will be paused.` : '';
    showDialog({
      icon: 'retry',
      title: 'Start again from day 1?',
      message: `Everything you wrote stays in your journal.${pauseText}`,
      actions: [{ label: 'Start from day 1', onPress: () => startOperation.mutate(program) }],
      dismissLabel: 'Not now',
    });
  }

  return {
    requestStart,
    requestResume: () => confirmSwitch(() => resumeOperation.mutate(program)),
    requestRestart,
    pauseProgram: () => pauseOperation.mutate(),
  };
}
