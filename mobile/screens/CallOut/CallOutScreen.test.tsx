import { SAMPLE_IDS } from '@jobcard/domain/samples';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  button,
  currentEngine,
  field,
  killAndRelaunch,
  launch,
  pass,
  reconnect,
  settle,
  signIn,
  tap,
  type,
} from '../../testing/app';
import * as cannedServer from '../../testing/cannedServer';

const { answer, server } = cannedServer;
afterEach(() => jest.restoreAllMocks());

const callOuts = () =>
  currentEngine()
    .view()
    .jobs.filter(({ id }) => id !== SAMPLE_IDS.job);

async function signInAndLoseSignal() {
  await launch();
  await signIn();
  server.reachable = false;
}

async function typeCallOut() {
  await signInAndLoseSignal();
  await tap('New call-out');
  type('Client name', ' Sample Neighbour ');
  type('Address', '3 Sample Street');
  type('What is the work?', 'Burst pipe');
}

describe('a call-out', () => {
  it('opens one job on a double tap, with its forms, ready to start', async () => {
    await typeCallOut();
    await tap('Geyser check', 'checkbox');
    const open = button('Open the job card');
    fireEvent.press(open);
    fireEvent.press(open);
    await settle();
    await tap('Start');
    expect(callOuts()).toMatchObject([
      {
        client: { name: 'Sample Neighbour', address: '3 Sample Street' },
        card: { description: 'Burst pipe', status: 'in_progress', templateIds: [SAMPLE_IDS.template] },
      },
    ]);
  });

  it('says what is missing', async () => {
    await signInAndLoseSignal();
    await tap('New call-out');
    type('Client name', '  ');
    await tap('Open the job card');
    for (const message of ["Enter the client's name.", 'Enter the address.', 'Describe the work.'])
      expect(screen.getByText(message)).toBeVisible();
    expect(callOuts()).toEqual([]);
  });

  it('can be for a client that the phone knows, found by address', async () => {
    await typeCallOut();
    await tap('Choose a known client');
    await tap('Back');
    await tap('Choose a known client');
    type('Search clients', server.client.address.toUpperCase());
    await tap(new RegExp(`^${server.client.name}`));
    await tap('Open the job card');
    expect(callOuts()).toMatchObject([{ card: { clientId: server.client.id, description: 'Burst pipe' } }]);
  });

  it('keeps what was typed over a restart, and forgets it once it is opened', async () => {
    await typeCallOut();
    await pass(1_000);
    await killAndRelaunch();
    await tap('New call-out');
    await tap('Open the job card');
    await tap('Back');
    await tap('New call-out');
    expect(field('Client name').props.value).toBe('');
    expect(callOuts()).toHaveLength(1);
  });

  it('waits, with the reason, while the server is too old to keep it', async () => {
    jest
      .spyOn(cannedServer, 'answer')
      .mockImplementation((arrival) => ({ ...answer(arrival), protocol: undefined }));
    await typeCallOut();
    await tap('Open the job card');
    await reconnect();
    expect(screen.getByText(/server is too old/)).toBeVisible();
    await tap('Menu');
    await tap('Outbox', 'menuitem');
    expect(screen.getByText(/^Call-out to Sample Neighbour/)).toBeVisible();
    expect(screen.getByText(/server is too old/)).toBeVisible();
  });

  it('cannot be opened once the subscription has expired', async () => {
    await signInAndLoseSignal();
    await act(() => currentEngine().billing.setStatus('expired'));
    await settle();
    expect(screen.getByText(/call-outs cannot be started/)).toBeVisible();
    expect(button('New call-out')).toBeDisabled();
  });
});
