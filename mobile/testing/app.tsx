import { SAMPLE_IDS } from '@jobcard/domain/samples';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../App';
import { createPhone, type Phone } from '../services/engine';
import { documents } from '../services/platform/documents';
import { platformPorts } from '../services/platform/ports';
import { freshServer, server } from './cannedServer';
import { resetSensors } from './sensors';

// The whole app, on the real engine and the native twins.

let engine: Phone;
const storeItem = AsyncStorage.setItem.getMockImplementation();

async function clearStorage(): Promise<void> {
  await AsyncStorage.clear();
  for (const name of await documents.list()) await documents.remove(name);
}

beforeEach(async () => {
  Object.assign(server, freshServer());
  resetSensors();
  AsyncStorage.setItem.mockImplementation(storeItem);
  AppState.addEventListener.mockClear();
  await clearStorage();
});
afterEach(() => engine?.close());

/** React draws as `act` ends, so the timers that drawing sets get a turn of their own. */
export async function pass(milliseconds: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  await act(() => jest.advanceTimersByTimeAsync(0));
}
export const settle = () => pass(50);

export const button = (name: string | RegExp) => screen.getAllByRole('button', { name }).at(-1)!;
export const field = (label: string) => screen.getByLabelText(label);
export const type = (label: string, text: string) => fireEvent.changeText(field(label), text);

export async function tap(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
  await settle();
}

export const currentEngine = () => engine;
export const job = () => engine.view().jobs.find(({ id }) => id === SAMPLE_IDS.job)!;

export async function launch(): Promise<void> {
  engine = createPhone(platformPorts);
  render(<App engine={engine} />);
  await settle();
}

export async function signIn(address = 'jobs.example.com'): Promise<void> {
  type('Server address', address);
  type('E-mail', 'technician@example.com');
  type('Password', 'sample-password');
  await tap('Sign in');
  await settle();
}

/** Signs in, loses the signal, and opens the sample job. */
export async function openJobOffline(): Promise<void> {
  await launch();
  await signIn();
  server.reachable = false;
  await tap(/^JC-00001/);
}

export async function startJobOffline(): Promise<void> {
  await openJobOffline();
  await tap('Start');
}

export async function reconnect(): Promise<void> {
  server.reachable = true;
  await tap('Sync');
  await pass(500);
}

export async function addAnHour(): Promise<void> {
  await tap('Add time');
  await tap('Took 60 minutes');
  await tap('Save');
}

export async function setAppState(status: 'active' | 'background'): Promise<void> {
  const { calls, results } = AppState.addEventListener.mock;
  const listening = calls.filter((_call, index) => results[index].value.remove.mock.calls.length === 0);
  await act(async () => listening.forEach(([, listener]) => listener(status)));
  await settle();
}

/** Ends the app with no chance to write anything more. */
export async function kill(): Promise<void> {
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const copies = await Promise.all(
    (await documents.list()).map(async (name) => [name, await documents.read(name)]),
  );
  screen.unmount();
  await engine.close();
  await settle();
  await clearStorage();
  await AsyncStorage.multiSet(stored);
  for (const [name, text] of copies) await documents.write(name, text);
}

export async function killAndRelaunch(): Promise<void> {
  await kill();
  await launch();
}

/** Until the function that it returns is called, writes wait, or fail as on a full phone. */
export function obstructStorage(how: 'slow' | 'full'): () => Promise<void> {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  AsyncStorage.setItem.mockImplementation(async (key, value) => {
    if (how === 'full') throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    await released;
    return storeItem(key, value);
  });
  return async () => {
    AsyncStorage.setItem.mockImplementation(storeItem);
    release();
    await settle();
  };
}
