import NetInfo from '@react-native-community/netinfo';
import { setAppState, startJobOffline } from '../../testing/app';
import { server } from '../../testing/cannedServer';

it('syncs on going to the background, without waiting for the pause after a save', async () => {
  await startJobOffline();
  server.reachable = true;
  await setAppState('background');
  expect(server.card.status).toBe('in_progress');
});

it("gives NetInfo's own checker settings under which it sends no request", () => {
  const internal = (name) =>
    jest.requireActual(`@react-native-community/netinfo/src/internal/${name}`).default;
  const fetch = jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));
  const requestsWith = (settings) => {
    fetch.mockClear();
    const checker = new (internal('internetReachability'))(
      { ...internal('defaultConfiguration'), ...settings },
      () => {},
    );
    checker.update({ type: 'cellular', isConnected: true });
    checker.tearDown();
    return fetch.mock.calls.length;
  };
  expect([requestsWith({}), requestsWith(NetInfo.configure.mock.lastCall[0])]).toEqual([1, 0]);
});
