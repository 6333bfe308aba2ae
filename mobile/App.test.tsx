import { sampleCard, sampleId, SAMPLE_IDS } from '@jobcard/domain/samples';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';
import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import * as badges from './components/Badges';
import { documents } from './services/platform/documents';
import { phone } from './services/phone';
import {
  currentEngine,
  job,
  kill,
  killAndRelaunch,
  launch,
  pass,
  setAppState,
  signIn,
  startJobOffline,
  tap,
} from './testing/app';
import { server } from './testing/cannedServer';
import { secureStore } from './testing/sensors';

afterEach(() => {
  jest.restoreAllMocks();
  globalThis.__DEV__ = true;
});

describe('signing in', () => {
  it('keeps the tokens in the keychain alone, and opens My jobs offline next time', async () => {
    await launch();
    await signIn();
    expect(secureStore.setItemAsync).toHaveBeenCalledWith(
      expect.any(String),
      expect.stringContaining('refresh'),
      {
        keychainAccessible: secureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      },
    );
    expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
      'refresh',
    );

    server.reachable = false;
    await killAndRelaunch();
    await pass(500);
    expect(screen.getByText('JC-00001')).toBeVisible();
    expect(screen.getByText('Offline – 0 changes waiting')).toBeVisible();
  });

  it('refuses an http:// address in a release build, before sending the password', async () => {
    await launch();
    globalThis.__DEV__ = false;
    await signIn('HTTP://jobs.example.com');
    expect(screen.getByText(/must start with https/)).toBeVisible();
    expect(server.arrivals).toEqual([]);
  });
});

describe('sync', () => {
  it('starts when the connection returns', async () => {
    await startJobOffline();
    const tell = NetInfo.addEventListener.mock.lastCall[0];
    tell({ type: 'none', isConnected: false, isInternetReachable: false });
    server.reachable = true;
    await act(async () => tell({ type: 'cellular', isConnected: true, isInternetReachable: null }));
    await pass(200);
    expect(server.card.status).toBe('in_progress');
  });

  it('starts when the app comes to the front', async () => {
    await startJobOffline();
    server.reachable = true;
    await setAppState('active');
    await pass(200);
    expect(server.card.status).toBe('in_progress');
  });

  it('runs from the background task with no screen open', async () => {
    const [name, task] = defineTask.mock.calls[0];
    await startJobOffline();
    expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
    await kill();

    server.reachable = true;
    const [result] = await Promise.all([task(), jest.advanceTimersByTimeAsync(500)]);
    await phone.close();
    expect([result, server.card.status]).toEqual([1, 'in_progress']);
  });
});

describe('My jobs', () => {
  it('draws only the saved job again', async () => {
    server.otherCards = [2, 3].map((number) =>
      sampleCard({ id: sampleId(50 + number), number: `JC-0000${number}` }),
    );
    const pills = jest.spyOn(badges, 'StatusPill');
    await launch();
    await signIn();
    pills.mockClear();
    await act(() => currentEngine().capture.startJob(SAMPLE_IDS.job));
    expect([...new Set(pills.mock.calls.map(([props]) => props.job.card.number))]).toEqual(['JC-00001']);
  });
});

describe('storage that cannot be read', () => {
  it('is said so at start-up, and opens on another try', async () => {
    await startJobOffline();
    await kill();
    AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('database is locked'));
    await launch();
    expect(screen.getByText("This phone's storage cannot be read")).toBeVisible();
    await tap('Try again');
    expect(job().card.status).toBe('in_progress');
  });

  it('is said so on a job whose changes are damaged, which works again once they are set aside', async () => {
    await startJobOffline();
    await kill();
    const key = (await AsyncStorage.getAllKeys()).find((name) => name.includes('/outbox/'));
    await AsyncStorage.setItem(key, '{"format":1,"val');
    for (const name of await documents.list()) await documents.remove(name);
    await launch();
    await tap(/^JC-00001.*Sync failed/);
    expect(screen.getByText(/unsent changes on this job are damaged/)).toBeVisible();
    await tap('Set them aside');
    await tap('Set aside');
    await tap('Start');
    expect(job().card.status).toBe('in_progress');
  });
});

describe('what a newer app stored', () => {
  it.each([
    ['/account', 'Update the app to open your work'],
    ['/outbox/', /^A newer version of the app saved this job's changes/],
  ])('under %s is left untouched, and the screen says why', async (part, message) => {
    await startJobOffline();
    await kill();
    const key = (await AsyncStorage.getAllKeys()).find((name) => name.includes(part));
    const newer = '{"format":99,"value":{}}';
    await AsyncStorage.setItem(key, newer);
    await launch();
    if (part === '/outbox/') await tap(/^JC-00001/);
    expect(screen.getByText(message)).toBeVisible();
    expect(screen.queryByText('Set them aside')).toBeNull();
    expect(await AsyncStorage.getItem(key)).toBe(newer);
  });
});
