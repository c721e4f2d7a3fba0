import { RADIUS, SPACING } from '@/shared/theme/metrics';
import { createStyleHook } from '@/shared/theme/theme';

/** The preview is one sheet of paper, drawn as a slice in each list cell. */
export const usePageStyles = createStyleHook((colors) => ({
  slice: {
    paddingHorizontal: SPACING.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstSlice: {
    paddingTop: SPACING.lg,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.small,
    borderTopRightRadius: RADIUS.small,
  },
  lastSlice: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.small,
    borderBottomRightRadius: RADIUS.small,
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  section: { gap: SPACING.md, paddingVertical: 14 },
}));
