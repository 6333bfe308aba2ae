import { PALETTE } from '@jobcard/domain';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { PaperProvider, Portal } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { shared } from '../constants/sharedStyles';
import { brandTheme } from '../constants/theme';
import { useAppSelector } from '../store/hooks';
import { selectCompany } from '../store/sessionSlice';
import { ToastHost } from './ToastHost';

/** The company's theme, around the part of the screen that the system's bars and the keyboard leave free. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const primary = useAppSelector((state) => selectCompany(state)?.primaryColor);
  const secondary = useAppSelector((state) => selectCompany(state)?.secondaryColor);
  const theme = useMemo(() => brandTheme(primary, secondary), [primary, secondary]);
  return (
    <PaperProvider theme={theme}>
      {/* Android draws edge to edge, so it too leaves making room for the keyboard to the app. */}
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        {/* Dialogs are drawn in here, so that they too stay clear of the keyboard. */}
        <View style={shared.fill}>
          <Portal.Host>
            <SafeAreaView style={shared.fill}>
              {children}
              <ToastHost />
            </SafeAreaView>
          </Portal.Host>
        </View>
      </KeyboardAvoidingView>
    </PaperProvider>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: PALETTE.surface },
});
