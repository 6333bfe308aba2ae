import { sampleId } from '@jobcard/domain/samples';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { files } from '../../services/platform/files';
import {
  addAnHour,
  button,
  field,
  job,
  reconnect,
  settle,
  startJobOffline,
  tap,
  type,
} from '../../testing/app';
import { server, uploads } from '../../testing/cannedServer';
import {
  drawStroke,
  liftFinger,
  SCRIBBLE,
  SIGNATURE_BYTES,
  strokesOnPad,
  touchPad,
} from '../../testing/signatureWebView';

async function openSignOff() {
  await startJobOffline();
  await addAnHour();
  await tap('Complete');
  type("Signer's name", 'Sample Signer');
  await settle();
}

afterEach(() => jest.restoreAllMocks());

describe('something half typed', () => {
  it('is listed at sign-off, and is on the card once it is saved', async () => {
    await startJobOffline();
    await addAnHour();
    await tap('Products', 'tab');
    await tap('Add product');
    await tap(/^Copper pipe/);
    type('Quantity', '3');
    await tap('Back');
    await tap('Complete');
    expect(screen.getByText(/Product line not saved yet\s3 × Copper pipe/)).toBeVisible();
    expect(button('Confirm')).toBeDisabled();
    await tap('Finish and save the product line');
    await tap('Add');
    expect(screen.getByText('3 m')).toBeVisible();
    expect(button('Confirm')).toBeEnabled();
  });

  it.each([
    ['Add time', 'time entry'],
    ['Correct 1 h', 'corrected time entry'],
  ])('after "%s" can be discarded there', async (action, name) => {
    await startJobOffline();
    await addAnHour();
    await tap(action);
    type('Start', '1:0');
    await tap('Back');
    await tap('Complete');
    expect(button('Confirm')).toBeDisabled();
    await tap(`Discard the ${name}`);
    expect(button('Confirm')).toBeEnabled();
    expect(job().card.timeEntries).toHaveLength(1);
  });

  it('is not made of a form that was only looked at', async () => {
    await startJobOffline();
    await addAnHour();
    await tap('Add time');
    await tap('Billable', 'checkbox');
    await tap('Billable', 'checkbox');
    await tap('Back');
    await tap('Complete');
    expect(button('Confirm')).toBeEnabled();
  });
});

describe('sign-off', () => {
  it('names the client, and offers their contact as the signer', async () => {
    server.client = { ...server.client, contactName: 'Sample Contact' };
    await startJobOffline();
    await addAnHour();
    await tap('Complete');
    expect(screen.getByText(server.client.address)).toBeVisible();
    expect(field("Signer's name").props.value).toBe('Sample Contact');
    drawStroke();
    await tap('Confirm');
    expect(job().card.signature.signerName).toBe('Sample Contact');
  });

  it('asks for the signature again when a sync changes the card under it', async () => {
    await openSignOff();
    drawStroke();
    await reconnect();
    expect(strokesOnPad()).toHaveLength(1);

    const part = {
      productId: null,
      storeId: null,
      description: 'Issued part',
      quantity: 1,
      unitPriceCents: 100,
    };
    server.card = { ...server.card, jobProducts: [{ id: sampleId(70), jobId: server.card.id, ...part }] };
    await reconnect();
    expect(screen.getByText('Issued part')).toBeVisible();
    expect(screen.getByText(/^The card has just changed/)).toBeVisible();
    await tap('Confirm');
    expect(job().card.status).toBe('in_progress');
    drawStroke();
    await tap('Confirm');
    expect(job().card.status).toBe('completed');
  });

  it('leads to the time tab when no time is recorded', async () => {
    await startJobOffline();
    await tap('Notes', 'tab');
    await tap('Complete');
    await tap('Record the time worked.');
    expect(screen.getByText('Record the time worked to complete this job.')).toBeVisible();
  });

  it('refuses an empty pad, a dot, and a signature with no name', async () => {
    await openSignOff();
    await tap('Confirm');
    expect(screen.getByText('Ask the client to sign in the box.')).toBeVisible();
    drawStroke([{ x: 50, y: 50 }]);
    await tap('Confirm');
    expect(screen.getByText(/too small to be a signature/)).toBeVisible();
    drawStroke();
    type("Signer's name", '  ');
    await tap('Confirm');
    expect(screen.getByText("Enter the signer's name.")).toBeVisible();
    expect(job().card.status).toBe('in_progress');
  });

  it('forgets a signature that was cleared', async () => {
    await openSignOff();
    drawStroke();
    await tap('Clear the signature');
    await tap('Confirm');
    expect(screen.getByText('Ask the client to sign in the box.')).toBeVisible();
  });

  it('does not scroll while a finger is on the pad', async () => {
    await openSignOff();
    touchPad();
    expect(screen.getByTestId('page').props.scrollEnabled).toBe(false);
    liftFinger(SCRIBBLE);
    expect(screen.getByTestId('page').props.scrollEnabled).toBe(true);
  });

  it('keeps the strokes when the keyboard opens, and when the system restarts the web view', async () => {
    await openSignOff();
    drawStroke();
    for (const height of [600, 300])
      fireEvent(screen.getByTestId('page'), 'layout', { nativeEvent: { layout: { height } } });
    type("Signer's name", 'Another Signer');
    await settle();
    expect(strokesOnPad()).toEqual([{ points: SCRIBBLE }]);

    jest.spyOn(console, 'warn').mockImplementation(() => {});
    act(() => screen.getByTestId('web view').props.onContentProcessDidTerminate());
    expect(strokesOnPad()).toEqual([]);
    act(() => screen.getByTestId('web view').props.onLoadEnd());
    expect(strokesOnPad()).toEqual([{ points: SCRIBBLE }]);
  });

  it('completes only once the image is stored, and keeps the signature for another try', async () => {
    await openSignOff();
    drawStroke();
    jest
      .spyOn(files, 'keep')
      .mockRejectedValueOnce(new Error('No space left on device'))
      .mockRejectedValueOnce(new Error('No space left on device'));
    await tap('Confirm');
    expect(screen.getByText(/^Not saved/)).toBeVisible();
    expect(job().card.status).toBe('in_progress');

    jest.restoreAllMocks();
    await tap('Confirm');
    expect(screen.getByText('Completed-pending-sync')).toBeVisible();
  });

  it('completes once on a double tap, stops the timer, and sends the image', async () => {
    await startJobOffline();
    await tap('Start timer');
    await tap('Complete');
    type("Signer's name", 'Sample Signer');
    drawStroke();
    const confirm = button('Confirm');
    fireEvent.press(confirm);
    fireEvent.press(confirm);
    await settle();
    expect(job().outbox.filter(({ summary }) => summary === 'Job completed')).toHaveLength(1);

    await reconnect();
    expect(server.card).toMatchObject({ status: 'completed', timeEntries: [{ end: expect.any(String) }] });
    expect(uploads()).toMatchObject([{ file: { content: SIGNATURE_BYTES, type: 'image/png' } }]);
  });
});
