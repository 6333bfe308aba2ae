import { PALETTE } from '@jobcard/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Menu, Text } from 'react-native-paper';
import { SIDE_MARGIN } from '../constants/theme';
import { useBrand } from '../hooks/useBrand';
import { useSyncRequest } from '../hooks/useSyncRequest';
import { useAppSelector } from '../store/hooks';
import { selectAccount } from '../store/sessionSlice';
import type { Navigation } from '../types/routes';
import { CompanyLogo } from './CompanyLogo';
import { IconAction } from './IconAction';

const PLACES = [
  { route: 'MyJobs', title: 'My jobs', icon: 'clipboard-text-outline' },
  { route: 'Outbox', title: 'Outbox', icon: 'tray-arrow-up' },
  { route: 'Settings', title: 'Settings', icon: 'cog-outline' },
] as const;

export function TopBar({ canGoBack }: { canGoBack: boolean }): ReactElement | null {
  const navigation = useNavigation<Navigation>();
  const account = useAppSelector(selectAccount);
  const { brand } = useBrand();
  const { syncing, sync } = useSyncRequest();
  const [menuOpen, setMenuOpen] = useState(false);
  if (!account) return null;

  const menuButton = <IconAction icon="dots-vertical" label="Menu" onPress={() => setMenuOpen(true)} />;
  return (
    <View role="banner" style={[styles.bar, { borderBottomColor: brand }, !canGoBack && styles.inset]}>
      {canGoBack && <IconAction icon="arrow-left" label="Back" onPress={() => navigation.goBack()} />}
      <CompanyLogo account={account} size={32} />
      <Text variant="titleSmall" numberOfLines={2} maxFontSizeMultiplier={1.3} style={styles.company}>
        {account.company.name}
      </Text>
      <IconAction icon="sync" label="Sync" busy={syncing} onPress={sync} />
      {menuOpen ? (
        <Menu visible anchor={menuButton} anchorPosition="bottom" onDismiss={() => setMenuOpen(false)}>
          {PLACES.map(({ route, title, icon }) => (
            <Menu.Item
              key={route}
              title={title}
              accessibilityLabel={title}
              leadingIcon={icon}
              onPress={() => {
                setMenuOpen(false);
                navigation.navigate(route, undefined, { pop: true });
              }}
            />
          ))}
        </Menu>
      ) : (
        menuButton
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: 4,
    backgroundColor: PALETTE.surface,
    borderBottomWidth: 3,
  },
  inset: { paddingLeft: SIDE_MARGIN },
  company: { flex: 1, marginLeft: 10 },
});
