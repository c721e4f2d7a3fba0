import type { ReactNode } from 'react';

import { STAGE_OPTIONS, useLovedOneOptions } from '@/features/editor/entry-options';
import { MOOD_OPTIONS } from '@/features/mood/mood-options';
import { ChipBar } from '@/shared/components/chip-bar';
import { SelectChip } from '@/shared/components/select-chip';

import type { JournalFilter } from './use-journal-filter';

interface JournalFiltersProps {
  filter: JournalFilter;
  onChange: (filter: JournalFilter) => void;
}

export function JournalFilters({ filter, onChange }: JournalFiltersProps): ReactNode {
  const lovedOneOptions = useLovedOneOptions();
  return (
    <ChipBar>
      <SelectChip
        label="Stage"
        options={STAGE_OPTIONS}
        emptyOptionLabel="Any stage"
        value={filter.stage}
        onChange={(stage) => onChange({ ...filter, stage })}
      />
      {lovedOneOptions.length > 0 && (
        <SelectChip
          label="Loved one"
          options={lovedOneOptions}
          emptyOptionLabel="Anyone"
          value={filter.lovedOneId}
          onChange={(lovedOneId) => onChange({ ...filter, lovedOneId })}
        />
      )}
      <SelectChip
        label="Mood"
        options={MOOD_OPTIONS}
        emptyOptionLabel="Any mood"
        value={filter.moodScore}
        onChange={(moodScore) => onChange({ ...filter, moodScore })}
      />
    </ChipBar>
  );
}
