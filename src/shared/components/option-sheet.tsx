import type { ReactNode } from 'react';

import type { ColorName } from '@/shared/theme/colors';
import type { IconName } from '@/shared/theme/icons';

import { ListRow } from './list-row';
import { RowGroup } from './row-group';
import { SelectionIndicator } from './selection-indicator';
import { Sheet } from './sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  iconColor?: ColorName;
}

interface OptionSheetProps<Value> {
  title: string;
  description?: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A single choice. Choosing an option also closes the sheet. */
export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <RowGroup role="radiogroup" aria-label={sheetProps.title}>
        {options.map(({ value: optionValue, ...rowProps }) => (
          <ListRow
            key={String(optionValue)}
            {...rowProps}
            role="radio"
            aria-checked={optionValue === value}
            accessory={<SelectionIndicator isSelected={optionValue === value} />}
            onPress={() => {
              sheetProps.onClose();
              onChange(optionValue);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
