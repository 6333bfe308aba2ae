import { RADII } from '@jobcard/domain';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useBrand } from '../hooks/useBrand';
import type { Account } from '../types/phone';

/** The company's logo, or its initial on its colour. */
export function CompanyLogo({ account, size }: { account: Account; size: number }): ReactElement {
  const { brand, onBrand } = useBrand();
  const { company, logoUri } = account;
  if (logoUri) {
    return (
      <Image
        source={{ uri: logoUri }}
        accessibilityLabel={`${company.name} logo`}
        resizeMode="contain"
        style={{ width: size * 1.4, height: size }}
      />
    );
  }
  return (
    <View aria-hidden style={[styles.initial, { width: size, height: size, backgroundColor: brand }]}>
      <Text
        variant={size > 48 ? 'headlineLarge' : 'titleMedium'}
        allowFontScaling={false}
        style={{ color: onBrand }}
      >
        {[...company.name][0]?.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  initial: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.card },
});
