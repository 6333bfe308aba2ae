import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import * as syncSummary from '../../components/SyncSummary';
import * as syncStrip from '../../components/SyncStrip';
import {
  killAndRelaunch,
  launch,
  obstructStorage,
  pass,
  reconnect,
  setAppState,
  signIn,
  startJobOffline,
  tap,
} from '../../testing/app';
import { server, uploads } from '../../testing/cannedServer';

async function openSettings() {
  await tap('Menu');
  await tap('Settings', 'menuitem');
}

function breakComponent(module, name) {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  return jest.spyOn(module, name).mockImplementation(() => {
    throw new TypeError('undefined is not a function');
  });
}

afterEach(() => jest.restoreAllMocks());

describe('the fault log', () => {
  it('is empty on a phone where nothing has gone wrong, offline or not', async () => {
    await startJobOffline();
    await pass(5_000);
    await openSettings();
    expect(screen.getByText('No faults have been recorded.')).toBeVisible();
  });

  it('shows and shares the cause of a failed save', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await startJobOffline();
    const makeRoom = obstructStorage('full');
    await tap('Start timer');
    await makeRoom();
    await openSettings();
    expect(screen.getAllByText(/database or disk is full/)[0]).toBeVisible();
    await tap('Share the fault log');
    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('database or disk is full') });
  });
});

describe('a screen that throws', () => {
  it('is caught and logged, and can be tried again', async () => {
    await startJobOffline();
    const broken = breakComponent(syncSummary, 'SyncSummary');
    await openSettings();
    expect(screen.getByText('This screen could not be shown')).toBeVisible();
    broken.mockRestore();
    await tap('Try again');
    expect(screen.getByText('Draw a screen')).toBeVisible();
    expect(screen.getByText(/undefined is not a function/)).toBeVisible();
  });

  it('leaves sync going, even when it takes the whole stack with it', async () => {
    await startJobOffline();
    breakComponent(syncStrip, 'SyncStrip');
    await killAndRelaunch();
    expect(screen.getByText('This screen could not be shown')).toBeVisible();
    expect(server.card.status).toBe('scheduled');
    server.reachable = true;
    await setAppState('active');
    await pass(200);
    expect(server.card.status).toBe('in_progress');
  });
});

describe('data', () => {
  it("shows this month's use", async () => {
    await launch();
    await signIn();
    await openSettings();
    expect(screen.getByText(/^About \d+ kB$/)).toBeVisible();
  });

  it('keeps photos for Wi-Fi once asked to, says why, and sends them on a tap', async () => {
    await startJobOffline();
    await openSettings();
    fireEvent(screen.getByLabelText('Send photos only on Wi-Fi'), 'valueChange', true);
    await tap('Back');
    await tap('Photos', 'tab');
    await tap('Camera');
    await reconnect();
    expect(screen.getByText('1 photo is waiting for Wi-Fi.')).toBeVisible();
    expect(uploads()).toEqual([]);
    await tap('Send photos now');
    await pass(500);
    expect(uploads()).toHaveLength(1);
    expect(screen.queryByText(/waiting for Wi-Fi/)).toBeNull();
  });
});
