import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { shared } from '../constants/sharedStyles';
import { useBrand } from '../hooks/useBrand';

interface Props {
  title: string;
  detail?: string;
  /** At the right. */
  children?: ReactNode;
}

export function Heading({ title, detail, children }: Props): ReactElement {
  const { primary } = useBrand();
  return (
    <View style={shared.row}>
      <View style={shared.fill}>
        <Text role="heading" variant="titleLarge" style={{ color: primary }}>
          {title}
        </Text>
        {detail && (
          <Text variant="bodyMedium" numberOfLines={2} style={shared.muted}>
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

export function SectionTitle({ children }: { children: string }): ReactElement {
  const { secondary } = useBrand();
  return (
    <Text role="heading" aria-level={2} variant="titleSmall" style={{ color: secondary }}>
      {children}
    </Text>
  );
}
