import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { SubscriptionPlan } from '@/infrastructure/billing/billing-service';
import { Card } from '@/shared/components/card';
import { SelectionIndicator } from '@/shared/components/selection-indicator';
import { Text } from '@/shared/components/text';
import { Touchable } from '@/shared/components/touchable';
import { RADIUS, SPACING } from '@/shared/theme/metrics';
import { createStyleHook, useColors } from '@/shared/theme/theme';

import { formatPlanName, formatPlanPrice } from './plan-format';

const OPTION_HEIGHT = 52;

interface PlanOptionsProps {
  plans: SubscriptionPlan[];
  selectedPlanId: string | undefined;
  disabled: boolean;
  onSelect: (planId: string) => void;
}

export function PlanOptions({
  plans,
  selectedPlanId,
  disabled,
  onSelect,
}: PlanOptionsProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.options}>
      {plans.map((plan) => {
        const isSelected = plan.id === selectedPlanId;
        return (
          <Touchable
            key={plan.id}
            role="radio"
            aria-label={`${formatPlanName(plan)}, ${formatPlanPrice(plan)}`}
            aria-checked={isSelected}
            disabled={disabled}
            style={[styles.option, isSelected && styles.selectedOption]}
            onPress={() => onSelect(plan.id)}
          >
            <SelectionIndicator isSelected={isSelected} />
            <View style={styles.texts}>
              <Text variant="bodyStrong">{formatPlanName(plan)}</Text>
              <Text style={styles.price}>{formatPlanPrice(plan)}</Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Has the height of two options, so that the layout does not shift when the plans load. */
export function PlanOptionsPlaceholder(): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Card accessible aria-busy style={styles.placeholder}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text variant="caption" color="textMuted">
        Loading plans…
      </Text>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  options: { gap: SPACING.sm },
  option: {
    minHeight: OPTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  price: { maxWidth: '100%' },
  placeholder: {
    minHeight: 2 * OPTION_HEIGHT + SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
