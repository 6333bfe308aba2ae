import { RADII } from '@jobcard/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useBrand } from '../hooks/useBrand';
import type { Account } from '../types/phone';

/** A wider logo is scaled down, to leave room for the name. */
const WIDEST = 2.5;

/** Remembered, so that each new screen's header is drawn at its right width at once. */
let lastAspect = 1;

function useAspect(uri: string | null): number {
  const [aspect, setAspect] = useState(lastAspect);
  useEffect(() => {
    if (!uri) return;
    const measured = (width: number, height: number): void => {
      lastAspect = Math.min(WIDEST, width / height);
      setAspect(lastAspect);
    };
    Image.getSize(uri, measured, () => measured(1, 1));
  }, [uri]);
  return aspect;
}

/** The company's logo, or its initial on its colour. */
export function CompanyLogo({ account, size }: { account: Account; size: number }): ReactElement {
  const { brand, onBrand } = useBrand();
  const { company, logoUri } = account;
  const aspect = useAspect(logoUri);
  if (logoUri) {
    return (
      <Image
        source={{ uri: logoUri }}
        accessibilityLabel={`${company.name} logo`}
        resizeMode="contain"
        style={{ width: size * aspect, height: size }}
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
