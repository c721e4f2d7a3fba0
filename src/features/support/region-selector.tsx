import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { SUPPORT_REGION_LABELS } from '@/content/crisis-lines';
import { SUPPORT_REGIONS, type SupportRegion } from '@/domain/support-region';
import { Icon } from '@/shared/components/icon';
import { ListRow } from '@/shared/components/list-row';
import { RowGroup } from '@/shared/components/row-group';
import { SelectionIndicator } from '@/shared/components/selection-indicator';

interface RegionSelectorProps {
  selectedRegion: SupportRegion;
  onSelect: (region: SupportRegion) => void;
}

/** Expands inline, because a sheet would open under the lock screen. */
export function RegionSelector({ selectedRegion, onSelect }: RegionSelectorProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <RowGroup>
      <ListRow
        icon="region"
        label="Numbers for"
        value={SUPPORT_REGION_LABELS[selectedRegion]}
        aria-expanded={isExpanded}
        accessory={
          <Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} size={20} color="textMuted" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View role="radiogroup" aria-label="Region">
          {SUPPORT_REGIONS.map((region) => (
            <ListRow
              key={region}
              role="radio"
              label={SUPPORT_REGION_LABELS[region]}
              aria-checked={region === selectedRegion}
              accessory={<SelectionIndicator isSelected={region === selectedRegion} />}
              onPress={() => {
                setIsExpanded(false);
                onSelect(region);
              }}
            />
          ))}
        </View>
      )}
    </RowGroup>
  );
}
