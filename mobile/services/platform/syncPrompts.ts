import { AppState } from 'react-native';
import { watchConnection } from './connection';

/**
 * Calls `prompt` when the connection changes, and when the app comes to the front or leaves it: timers stop
 * in a pocket, so the pause after a save would never end. Returns a function that stops watching.
 */
export function watchSyncPrompts(prompt: () => void): () => void {
  const stopWatchingConnection = watchConnection(prompt);
  const appState = AppState.addEventListener('change', (status) => {
    if (status === 'active' || status === 'background') prompt();
  });
  return () => {
    stopWatchingConnection();
    appState.remove();
  };
}
