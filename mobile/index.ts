import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from './App';
import { phone } from './services/phone';
import './services/platform/background';
import { becomeSoleWriter } from './services/platform/soleWriter';
import './services/platform/storage';

// Storage is read while React starts. If that fails, the app's own launch tries again and says why.
becomeSoleWriter()
  .then(() => phone.open())
  .catch(() => undefined);

// Libraries throw and catch as they load. Under the bundle's top level, that can make V8 parse all of it again.
if (Platform.OS === 'web') queueMicrotask(() => registerRootComponent(App));
else registerRootComponent(App);
