import { MINUTE, SECOND } from '@jobcard/domain';
import { act, screen } from '@testing-library/react-native';
import {
  button,
  currentEngine,
  job,
  openJobOffline,
  pass,
  reconnect,
  settle,
  startJobOffline,
  tap,
} from '../../testing/app';
import { server } from '../../testing/cannedServer';
import { FIX, location } from '../../testing/sensors';

const fixAfter = (delay: number) => () => new Promise((resolve) => setTimeout(resolve, delay, FIX));

describe('Start', () => {
  it('comes before any capture', async () => {
    await openJobOffline();
    for (const tab of ['Time', 'Products', 'Forms', 'Photos', 'Notes']) {
      await tap(tab, 'tab');
      expect(screen.getByText(/^Tap Start/)).toBeVisible();
      expect(screen.queryByRole('button', { name: /^Add|Camera|^(Start|Stop) timer/ })).toBeNull();
    }
    expect(screen.queryByLabelText('Work notes')).toBeNull();
  });

  it.each([
    ['is denied', () => location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false })],
    ['never answers', () => location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}))],
    ['throws', () => location.getCurrentPositionAsync.mockRejectedValue(new Error('Location is off'))],
    [
      'answers after two minutes',
      () => location.getCurrentPositionAsync.mockImplementation(fixAfter(2 * MINUTE)),
    ],
  ])('is saved at once, with the time of the tap and no place, when location %s', async (_how, arrange) => {
    arrange();
    await openJobOffline();
    const tappedAt = currentEngine().now();
    await tap('Start');
    expect(Math.abs(Date.parse(job().card.startedAt) - tappedAt)).toBeLessThan(50);

    await pass(3 * MINUTE);
    expect(job().card).toMatchObject({ status: 'in_progress', startLat: null });
    expect(screen.getByText('location not captured')).toBeVisible();
  });

  it('gains its place from a fix that arrives within 30 seconds', async () => {
    location.getCurrentPositionAsync.mockImplementation(fixAfter(25 * SECOND));
    await startJobOffline();
    expect(screen.getByText('location not captured')).toBeVisible();
    await pass(25 * SECOND);
    expect(screen.getByText('-33.9249, 18.4241 (within 12 m)')).toBeVisible();
  });

  it('is blocked, with the reason, once the subscription has expired', async () => {
    await openJobOffline();
    await act(() => currentEngine().billing.setStatus('expired'));
    await settle();
    expect(screen.getByText(/subscription has expired/)).toBeVisible();
    expect(button('Start')).toBeDisabled();
  });

  it('still syncs when the subscription expires after it', async () => {
    await startJobOffline();
    server.company.subscriptionStatus = 'expired';
    await reconnect();
    expect(server.card.status).toBe('in_progress');
    expect(button('Complete')).toBeEnabled();
  });
});
