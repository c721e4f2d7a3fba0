import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isSummaryEmpty, type TherapistSummary } from '@/domain/therapist-summary';
import { Button } from '@/shared/components/button';
import { WrappingRow } from '@/shared/components/wrapping-row';
import { useAnnouncement } from '@/shared/hooks/use-announcement';
import { SPACING } from '@/shared/theme/metrics';
import { createStyleHook } from '@/shared/theme/theme';

import { useSummaryExport } from './use-summary-export';

export function ExportButtons({ summary }: { summary: TherapistSummary | undefined }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { pendingMethod, startExport } = useSummaryExport(summary);
  const isDisabled = !summary || isSummaryEmpty(summary) || pendingMethod !== null;
  useAnnouncement(pendingMethod ? 'Preparing the PDF' : undefined);
  return (
    <View style={[styles.footer, { marginBottom: insets.bottom }]}>
      <WrappingRow>
        <Button
          label={pendingMethod === 'save' ? 'Preparing…' : 'Export PDF'}
          icon="download"
          tone="accent"
          isBusy={pendingMethod === 'save'}
          disabled={isDisabled}
          onPress={() => startExport('save')}
        />
        <Button
          label={pendingMethod === 'share' ? 'Preparing…' : 'Share'}
          icon="share"
          isBusy={pendingMethod === 'share'}
          disabled={isDisabled}
          onPress={() => startExport('share')}
        />
      </WrappingRow>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  footer: {
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
