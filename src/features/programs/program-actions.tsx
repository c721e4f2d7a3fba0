import type { ReactNode } from 'react';

import { useCurrentDate } from '@/application/date/use-current-date';
import type { Program } from '@/domain/program';
import { findPendingPrompt, type ProgramProgress } from '@/domain/program-progress';
import { openEditor } from '@/features/editor/open-editor';
import { openPaywall } from '@/features/paywall/open-paywall';
import { Button } from '@/shared/components/button';
import { Text } from '@/shared/components/text';

import { useProgramControls } from './use-program-controls';

interface ProgramActionsProps {
  program: Program;
  progress: ProgramProgress | undefined;
  isLocked: boolean;
}

export function ProgramActions({ program, progress, isLocked }: ProgramActionsProps): ReactNode {
  const currentDate = useCurrentDate();
  const controls = useProgramControls(program);

  if (isLocked) {
    const isInProgress = progress && progress.status !== 'finished';
    return (
      <Button
        icon="lock"
        label={isInProgress ? 'Continue with Premium' : 'Start with Premium'}
        onPress={() => openPaywall('programs')}
      />
    );
  }
  if (!progress) return <Button label="Start" onPress={controls.requestStart} />;
  if (progress.status === 'finished') {
    return <Button label="Start again" tone="accent" onPress={controls.requestRestart} />;
  }
  if (progress.status === 'paused') {
    return (
      <>
        <Button label={`Resume at day ${progress.currentDay}`} onPress={controls.requestResume} />
        <Button label="Start again" tone="plain" isCompact onPress={controls.requestRestart} />
      </>
    );
  }

  const pendingPrompt = findPendingPrompt({ program, progress }, currentDate);
  return (
    <>
      {pendingPrompt ? (
        <Button
          label={`Write day ${pendingPrompt.programDay}`}
          onPress={() => openEditor({ promptId: pendingPrompt.id })}
        />
      ) : (
        <Text color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
          Today is written. Day {progress.currentDay} opens tomorrow.
        </Text>
      )}
      <Button label="Pause this program" tone="plain" isCompact onPress={controls.pauseProgram} />
    </>
  );
}
