import { type ReactNode, useState } from 'react';

import { unhidePrompts } from '@/application/prompts/prompt-filter-operations';
import { useOperation } from '@/application/runtime/use-operation';
import { useSettings } from '@/application/settings/settings';
import { DAILY_PROMPTS } from '@/content/daily-prompts';
import { formatCount } from '@/domain/text';
import { Icon } from '@/shared/components/icon';
import { IconButton } from '@/shared/components/icon-button';
import { ListRow } from '@/shared/components/list-row';
import { RowGroup } from '@/shared/components/row-group';

/** Starts collapsed, so that opening the screen does not show a prompt that the writer hid. */
export function HiddenPromptList(): ReactNode {
  const { hiddenPromptIds } = useSettings();
  const [isExpanded, setIsExpanded] = useState(false);
  const unhideOperation = useOperation(unhidePrompts);
  const hiddenPrompts = DAILY_PROMPTS.filter(({ id }) => hiddenPromptIds.includes(id));

  if (hiddenPrompts.length === 0) {
    return (
      <RowGroup>
        <ListRow
          icon="hide"
          label="No hidden prompts"
          description="Hide one from its menu on Today"
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      <ListRow
        icon="hide"
        label={formatCount(hiddenPrompts.length, 'hidden prompt')}
        aria-expanded={isExpanded}
        accessory={
          <Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} size={20} color="textMuted" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <>
          {hiddenPrompts.map(({ id, text }) => (
            <ListRow
              key={id}
              label={text}
              accessory={
                <IconButton
                  icon="show"
                  label={`Show again: ${text}`}
                  tone="accent"
                  onPress={() => unhideOperation.mutate([id])}
                />
              }
            />
          ))}
          <ListRow
            icon="show"
            label="Show all of these again"
            accessory={null}
            onPress={() => unhideOperation.mutate(hiddenPromptIds)}
          />
        </>
      )}
    </RowGroup>
  );
}
