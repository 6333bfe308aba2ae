import { registerRootComponent } from 'expo';
import { App } from './App';
import './services/platform/background';

registerRootComponent(App);
