import { registerRootComponent } from 'expo';
import { App } from './App';
import './services/platform/background';
import './services/platform/storage';

registerRootComponent(App);
