import { PALETTE } from '@jobcard/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { Glyph, type GlyphName } from '../../components/Glyph';
import { shared } from '../../constants/sharedStyles';
import { useBrand } from '../../hooks/useBrand';
import type { JobView } from '../../types/phone';
import type { CardTab } from '../../types/routes';

const TABS: { tab: CardTab; label: string; icon: GlyphName }[] = [
  { tab: 'time', label: 'Time', icon: 'clock-outline' },
  { tab: 'products', label: 'Products', icon: 'package-variant-closed' },
  { tab: 'forms', label: 'Forms', icon: 'format-list-checks' },
  { tab: 'photos', label: 'Photos', icon: 'camera-outline' },
  { tab: 'notes', label: 'Notes', icon: 'note-text-outline' },
];

interface Props {
  job: JobView;
  shown: CardTab;
  onShow(tab: CardTab): void;
}

export function CardTabs({ job: { cardWithAdditions: card }, shown, onShow }: Props): ReactElement {
  const { brand, onBrand } = useBrand();
  const counts: Partial<Record<CardTab, number>> = {
    time: card.timeEntries.length,
    products: card.jobProducts.length,
    forms: card.templateIds.length,
    photos: card.photos.length,
  };
  return (
    <View role="tablist" style={[shared.card, styles.bar]}>
      {TABS.map(({ tab, label, icon }) => {
        const selected = tab === shown;
        const color = selected ? onBrand : PALETTE.mutedText;
        const words = { numberOfLines: 1, maxFontSizeMultiplier: 1.1, style: { color } };
        return (
          <TouchableRipple
            key={tab}
            role="tab"
            aria-label={label}
            aria-selected={selected}
            onPress={() => onShow(tab)}
            style={[styles.tab, selected && { backgroundColor: brand }]}
          >
            <View style={styles.face}>
              <View style={styles.mark}>
                <Glyph name={icon} colour={color} size={22} />
                {Boolean(counts[tab]) && (
                  <Text variant="labelMedium" {...words}>
                    {counts[tab]}
                  </Text>
                )}
              </View>
              <Text variant="labelMedium" {...words}>
                {label}
              </Text>
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  tab: { flexGrow: 1 },
  face: { alignItems: 'center', gap: 2, paddingVertical: 8 },
  mark: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
