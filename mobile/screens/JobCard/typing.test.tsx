import { toTimestamp } from '@jobcard/domain';
import { SAMPLE_IDS, sampleCard, sampleClient, sampleId } from '@jobcard/domain/samples';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  currentEngine,
  field,
  job,
  killAndRelaunch,
  obstructStorage,
  pass,
  reconnect,
  setAppState,
  settle,
  startJobOffline,
  tap,
  type,
} from '../../testing/app';
import { server } from '../../testing/cannedServer';
import { DRAFT_KEYS } from '../../utils/draftKeys';
import * as answerInput from '../FormFill/AnswerInput';

async function openNotes() {
  await startJobOffline();
  await tap('Notes', 'tab');
}

async function openForm() {
  server.card = sampleCard({ templateIds: [SAMPLE_IDS.template] });
  await startJobOffline();
  await reopenForm();
}

async function reopenForm() {
  await tap('Forms', 'tab');
  await tap(/^Geyser check/);
}

describe('notes', () => {
  it('are there to within a second when the app is killed in the middle of steady typing', async () => {
    await openNotes();
    const sentence = 'The valve had seized and the pipe was cracked';
    for (let length = 1; length <= sentence.length; length++) {
      type('Work notes', sentence.slice(0, length));
      await pass(100);
    }
    await killAndRelaunch();
    await tap(/^JC-00001/);
    await tap('Notes', 'tab');
    expect(field('Work notes').props.value).toContain(sentence.slice(0, -10));
  });

  it.each([
    ['the field is left', () => fireEvent(field('Work notes'), 'blur')],
    ['another tab is opened', () => tap('Time', 'tab')],
    ['the app goes to the background', () => setAppState('background')],
  ])('are saved at once when %s', async (_when, leave) => {
    await openNotes();
    type('Work notes', 'Seized');
    await leave();
    await settle();
    expect(job().card.notes).toBe('Seized');
  });

  it('say Saved only once the write has ended', async () => {
    await openNotes();
    const finishWrites = obstructStorage('slow');
    type('Work notes', 'Seized');
    await pass(3_000);
    expect(screen.queryByText('Saved')).toBeNull();
    await finishWrites();
    expect(screen.getByText('Saved')).toBeVisible();
  });

  it('show a failed save, keep the text, and hold up sign-off until it is saved', async () => {
    await openNotes();
    const makeRoom = obstructStorage('full');
    type('Work notes', 'Seized');
    await pass(1_000);
    expect(screen.getByText(/^Not saved\. [^.]*storage/)).toBeVisible();

    await tap('Complete');
    await tap('Save your notes.');
    await tap('Time', 'tab');
    await tap('Notes', 'tab');
    expect(field('Work notes').props.value).toBe('Seized');
    await makeRoom();
    await tap('Save again');
    expect(job().card.notes).toBe('Seized');
  });

  it('are not replaced by a sync while they are being typed, and follow it afterwards', async () => {
    await openNotes();
    type('Work notes', 'Mine');
    await pass(1_000);
    await reconnect();
    server.card = { ...server.card, notes: 'From another phone', notesEditedAt: toTimestamp(Date.now()) };
    await reconnect();
    expect(job().card.notes).toBe('From another phone');
    expect(field('Work notes').props.value).toBe('Mine');

    fireEvent(field('Work notes'), 'blur');
    expect(field('Work notes').props.value).toBe('From another phone');
  });
});

describe('a form', () => {
  it('draws only the answer that is being typed and saved', async () => {
    const inputs = jest.spyOn(answerInput, 'AnswerInput');
    await openForm();
    inputs.mockClear();
    type('Serial number, required', 'KW-1');
    await pass(1_000);
    fireEvent(field('Serial number, required'), 'blur');
    await settle();
    expect([...new Set(inputs.mock.calls.map(([props]) => props.field.key))]).toEqual(['serial']);
    inputs.mockRestore();
  });

  it('shows as empty until something is answered', async () => {
    await openForm();
    await tap('Done');
    await tap(/^Geyser check, Empty/);
    await tap('No', 'radio');
    await tap('Done');
    expect(screen.getByText(/^1 of 6 answered/)).toBeVisible();
  });

  it('shows an answer that a sync brings, except in the field being typed in', async () => {
    await openForm();
    await tap('No', 'radio');
    type('Serial number, required', 'Mine');
    await pass(1_000);
    await reconnect();
    const [response] = server.card.formResponses;
    server.card = {
      ...server.card,
      formResponses: [{ ...response, answers: { leaks: true, serial: 'Theirs' } }],
    };
    await reconnect();
    expect(screen.getByRole('radio', { name: 'Yes' })).toBeChecked();
    expect(field('Serial number, required').props.value).toBe('Mine');
  });

  it('keeps a half-typed date and a typed answer when the app is killed', async () => {
    await openForm();
    type('Serial number, required', 'KW-1');
    type('Next service', '6/1/20');
    await pass(1_000);
    expect(screen.queryByText('Enter a date as DD/MM/YYYY.')).toBeNull();

    await killAndRelaunch();
    await tap(/^JC-00001/);
    await reopenForm();
    expect(field('Serial number, required').props.value).toBe('KW-1');
    expect(field('Next service').props.value).toBe('6/1/20');
    expect(screen.getByText('Enter a date as DD/MM/YYYY.')).toBeVisible();
  });

  it('leaves no earlier number standing behind text that is no longer one', async () => {
    await openForm();
    type('Pressure in kPa, required', '1,23');
    await pass(1_000);
    expect(job().card.formResponses[0].answers.pressure).toBe(1.23);
    type('Pressure in kPa, required', '1,234');
    await tap('Done');
    expect(job().card.formResponses[0].answers.pressure).toBeNull();

    await tap('Complete');
    await tap('Finish or clear "Pressure in kPa" in Geyser check.');
    expect(screen.getByText(/1,234 could mean 1234 or 1.234/)).toBeVisible();
  });
});

describe('a contact that was left half edited', () => {
  it('comes back marked as unsaved, until it is saved or begun again', async () => {
    await startJobOffline();
    for (const ending of ['Start again', 'Save']) {
      await tap('Edit contact');
      expect(screen.queryByText(/not saved yet/)).toBeNull();
      expect(field('Contact name').props.value).toBe('');
      type('Contact name', 'Sample Contact');
      await tap('Back');
      await tap('Edit contact');
      expect(screen.getByText(/not saved yet/)).toBeVisible();
      await tap(ending);
      if (ending !== 'Save') await tap('Back');
    }
    expect(job().client.contactName).toBe('Sample Contact');
    await pass(1_000);
    expect(currentEngine().drafts.get(DRAFT_KEYS.contact(SAMPLE_IDS.job))).toBeUndefined();
  });
});

describe('a contact edit, when the office gives the job another client', () => {
  it('reaches that client neither from the open form nor from its draft', async () => {
    await startJobOffline();
    await tap('Edit contact');
    type('Contact name', 'Contact of the first client');
    server.client = sampleClient({ id: sampleId(60), name: 'Second Sample Client' });
    server.card = { ...server.card, clientId: server.client.id };
    await reconnect();
    await tap('Save');
    expect(screen.getByText(/another client/)).toBeVisible();

    await tap('Back');
    await tap('Edit contact');
    expect(field('Contact name').props.value).toBe('');
    expect(job().client).toMatchObject({ name: 'Second Sample Client', contactName: null });
  });
});

describe('a tick', () => {
  const box = () => screen.getByRole('checkbox', { name: /^Power isolated/ });

  it('shows at once on a slow phone, and says Saved only when it is stored', async () => {
    await openForm();
    await tap(/^Power isolated/, 'checkbox');
    expect(screen.getByText('Saved')).toBeVisible();

    const release = obstructStorage('slow');
    await tap(/^Power isolated/, 'checkbox');
    expect(box()).not.toBeChecked();
    expect(screen.getByText('Saving…')).toBeVisible();
    expect(screen.queryByText('Saved')).toBeNull();
    await release();
    expect(screen.getByText('Saved')).toBeVisible();
    expect(job().card.formResponses[0].answers).toEqual({ isolated: false });
  });

  it('stays, marked as not saved, on a full phone', async () => {
    await openForm();
    obstructStorage('full');
    await tap(/^Power isolated/, 'checkbox');
    expect(box()).toBeChecked();
    expect(screen.getByText(/^Not saved/)).toBeVisible();
    expect(job().card.formResponses).toEqual([]);
  });
});
