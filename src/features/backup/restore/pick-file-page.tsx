import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ERROR_MESSAGES } from '@/application/errors/error-messages';
import type { ErrorCode } from '@/domain/app-error';
import { StepIntro } from '@/features/backup/step-intro';
import { Button } from '@/shared/components/button';
import { Notice } from '@/shared/components/notice';
import { Screen } from '@/shared/components/screen';
import { ScreenWakeLock } from '@/shared/components/screen-wake-lock';
import { Landscape } from '@/shared/illustrations/landscape';
import { HERO_CORNERS } from '@/shared/theme/metrics';

const ILLUSTRATION_HEIGHT_RATIO = 0.27;

interface PickFilePageProps {
  header: ReactNode;
  errorCode?: ErrorCode;
  isPicking: boolean;
  onPick: () => void;
}

export function PickFilePage({
  header,
  errorCode,
  isPicking,
  onPick,
}: PickFilePageProps): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <Screen
      header={header}
      footer={<Button label="Choose a backup file" isBusy={isPicking} onPress={onPick} />}
    >
      {errorCode ? (
        <Notice
          tone={errorCode === 'Cancelled' ? 'highlight' : 'danger'}
          {...ERROR_MESSAGES[errorCode]}
        />
      ) : (
        <View style={styles.illustration}>
          <Landscape height={height * ILLUSTRATION_HEIGHT_RATIO} />
        </View>
      )}
      <StepIntro
        eyebrow="From a backup"
        title="Bring your journal back"
        message="Look for a file named “Rosemary backup”. You’ll see what it holds before anything changes."
      />
      <Notice
        tone="accent"
        icon="shield"
        title="Nothing on this phone is deleted"
        message="A restore only adds what is missing."
      />
      {/* Copying a large file from a cloud drive can outlast the screen timeout. */}
      {isPicking && <ScreenWakeLock />}
    </Screen>
  );
}

const styles = StyleSheet.create({ illustration: { ...HERO_CORNERS, overflow: 'hidden' } });
