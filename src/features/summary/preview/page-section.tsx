import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/shared/components/text';

import { usePageStyles } from './page-styles';

interface PageSectionProps {
  title?: string;
  caption?: string;
}

export function PageSection({
  title,
  caption,
  children,
}: PropsWithChildren<PageSectionProps>): ReactNode {
  const pageStyles = usePageStyles();
  return (
    <View style={[pageStyles.divider, pageStyles.section]}>
      {title !== undefined && (
        <View>
          <Text role="heading" variant="subheading">
            {title}
          </Text>
          {caption !== undefined && (
            <Text variant="label" color="textMuted">
              {caption}
            </Text>
          )}
        </View>
      )}
      {children}
    </View>
  );
}
