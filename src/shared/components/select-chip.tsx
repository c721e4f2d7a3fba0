import { type ReactNode, useState } from 'react';

import type { IconName } from '@/shared/theme/icons';

import { Chip } from './chip';
import { type Option, OptionSheet } from './option-sheet';

interface SelectChipProps<Value> {
  label: string;
  /** Without an icon the chip shows a trailing chevron. */
  icon?: IconName;
  description?: string;
  options: readonly Option<Value>[];
  /** The label of the option that selects `null`. */
  emptyOptionLabel: string;
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** A chip that shows an optional value and opens a sheet to change it. */
export function SelectChip<Value extends string | number>({
  label,
  icon,
  description,
  options,
  emptyOptionLabel,
  value,
  onChange,
}: SelectChipProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        label={selectedOption?.label ?? label}
        aria-label={selectedOption ? `${label}: ${selectedOption.label}` : label}
        icon={selectedOption?.icon ?? icon}
        trailingIcon={icon ? undefined : 'chevronDown'}
        isSelected={selectedOption !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<Value | null>
          title={label}
          description={description}
          options={[...options, { value: null, label: emptyOptionLabel }]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
