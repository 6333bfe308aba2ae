import { PALETTE } from '@jobcard/domain';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type LinkingOptions,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { CrashBoundary } from '../components/CrashBoundary';
import { PhotoRecovery } from '../components/PhotoRecovery';
import { SyncStrip } from '../components/SyncStrip';
import { TopBar } from '../components/TopBar';
import { AddNoteScreen } from '../screens/AddNoteScreen';
import { CallOutScreen } from '../screens/CallOut/CallOutScreen';
import { ContactScreen } from '../screens/ContactScreen';
import { FormFillScreen } from '../screens/FormFill/FormFillScreen';
import { JobCardScreen } from '../screens/JobCard/JobCardScreen';
import { MyJobsScreen } from '../screens/MyJobs/MyJobsScreen';
import { OpeningScreen } from '../screens/OpeningScreen';
import { OutboxScreen } from '../screens/Outbox/OutboxScreen';
import { PhotoScreen } from '../screens/PhotoScreen';
import { ProductLineScreen } from '../screens/ProductLine/ProductLineScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SignOffScreen } from '../screens/SignOff/SignOffScreen';
import { TimeEntryScreen } from '../screens/TimeEntryScreen';
import { useAppSelector } from '../store/hooks';
import { selectAccount } from '../store/sessionSlice';
import type { Routes } from '../types/routes';

const Stack = createNativeStackNavigator<Routes>();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: PALETTE.ground } };
const OWN_HEADER: NativeStackNavigationOptions = {
  header: ({ back }) => <TopBar canGoBack={Boolean(back)} />,
};

/** A browser's Back button walks the stack, but the address never changes, so a reload opens My jobs. */
const BROWSER_HISTORY: LinkingOptions<Routes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: () => window.location.pathname,
  getStateFromPath: () => undefined,
};

export function RootStack(): ReactElement {
  const root = useNavigationContainerRef<Routes>();
  const phase = useAppSelector((state) => state.session.phase);
  const userId = useAppSelector((state) => selectAccount(state)?.user.id);
  const signedIn = phase === 'signed_in';

  if (phase === 'opening' || phase === 'unreadable') return <OpeningScreen />;
  return (
    <NavigationContainer
      ref={root}
      theme={THEME}
      linking={BROWSER_HISTORY}
      documentTitle={{ enabled: false }}
    >
      {signedIn && <SyncStrip onPress={() => root.navigate('Outbox', undefined, { pop: true })} />}
      <Stack.Navigator
        screenOptions={OWN_HEADER}
        screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
      >
        {signedIn ? (
          <Stack.Group navigationKey={userId}>
            <Stack.Screen name="MyJobs" component={MyJobsScreen} />
            <Stack.Screen name="CallOut" component={CallOutScreen} />
            <Stack.Screen name="JobCard" component={JobCardScreen} getId={({ params }) => params.jobId} />
            <Stack.Screen name="Contact" component={ContactScreen} />
            <Stack.Screen name="TimeEntry" component={TimeEntryScreen} />
            <Stack.Screen name="ProductLine" component={ProductLineScreen} />
            <Stack.Screen name="FormFill" component={FormFillScreen} />
            <Stack.Screen name="Photo" component={PhotoScreen} />
            <Stack.Screen name="AddNote" component={AddNoteScreen} />
            {/* A signature that starts at the left edge must not swipe the screen away. */}
            <Stack.Screen name="SignOff" component={SignOffScreen} options={{ gestureEnabled: false }} />
            <Stack.Screen name="Outbox" component={OutboxScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
          </Stack.Group>
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} options={{ headerShown: false }} />
        )}
      </Stack.Navigator>
      {signedIn && <PhotoRecovery onOpen={(jobId) => root.navigate('JobCard', { jobId, tab: 'photos' })} />}
    </NavigationContainer>
  );
}
