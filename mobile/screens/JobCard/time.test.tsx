import { HOUR, MINUTE } from '@jobcard/domain';
import { screen } from '@testing-library/react-native';
import {
  button,
  field,
  job,
  killAndRelaunch,
  openJobOffline,
  pass,
  startJobOffline,
  tap,
  type,
} from '../../testing/app';
import { drawStroke } from '../../testing/signatureWebView';

const FRIDAY_AT_TWO = Date.parse('2027-01-08T14:00:20+02:00');
const spans = () => job().card.timeEntries.map(({ start, end }) => [start, end]);

beforeEach(() => jest.setSystemTime(FRIDAY_AT_TWO));

async function leaveTimerOn(milliseconds: number) {
  await openJobOffline();
  await tap('Start with timer');
  jest.setSystemTime(Date.now() + milliseconds);
  await killAndRelaunch();
  await tap(/^JC-00001/);
}

async function typeEntry(day: string, start: string, end: string) {
  await startJobOffline();
  await tap('Add time');
  type('Day', day);
  type('Start', start);
  type('End', end);
  await tap('Save');
}

describe('the timer', () => {
  it('starts with the job on one tap', async () => {
    await openJobOffline();
    await tap('Start with timer');
    expect(job().card.status).toBe('in_progress');
    expect(spans()).toEqual([['2027-01-08T12:00:00.000Z', null]]);
  });

  it('is still running after the app is killed, and counts the time between', async () => {
    await leaveTimerOn(HOUR);
    expect(screen.getByLabelText('Timer 1 h')).toBeVisible();
    await tap('Stop timer');
    expect(screen.getByLabelText('Total 1 h')).toBeVisible();
  });

  it('is started, and not stopped again, by a double tap', async () => {
    await startJobOffline();
    await tap('Start timer');
    await tap('Stop timer');
    expect(job().card.timeEntries).toMatchObject([{ end: null }]);
  });

  it('is stored as the client saw it, however long signing takes', async () => {
    await leaveTimerOn(14 * MINUTE);
    await tap('Complete');
    await pass(MINUTE);
    type("Signer's name", 'Sample Signer');
    drawStroke();
    await pass(5 * MINUTE);
    expect(screen.getByText('0.25 h')).toBeVisible();
    await tap('Confirm');
    expect(spans()).toEqual([['2027-01-08T12:00:00.000Z', '2027-01-08T12:15:00.000Z']]);
  });
});

describe('a timer left on over a weekend', () => {
  it.each(['Stop timer', 'Complete'])(
    'asks when it stopped on "%s", and stores the answer',
    async (action) => {
      await leaveTimerOn(66 * HOUR);
      await tap(action);
      expect(screen.getByText('When did you stop?')).toBeOnTheScreen();
      expect(field('Day').props.value).toBe('08/01/2027');
      type('End', '1300');
      await tap('Save');
      expect(screen.getByText('The end must be after the start.')).toBeOnTheScreen();
      type('End', '16h30');
      await tap('Save');
      expect(spans()).toEqual([['2027-01-08T12:00:00.000Z', '2027-01-08T14:30:00.000Z']]);
      expect(screen.getByText('2.5 h')).toBeVisible();
    },
  );

  it('cannot be signed for until that is answered', async () => {
    await leaveTimerOn(66 * HOUR);
    await tap('Complete');
    await tap('Cancel');
    expect(button('Confirm')).toBeDisabled();
    await tap('Say when you stopped the timer.');
    expect(screen.getByText('When did you stop?')).toBeOnTheScreen();
  });

  it('is told from a real 24-hour shift by a second question', async () => {
    await leaveTimerOn(24 * HOUR);
    await tap('Stop timer');
    await tap('I stopped just now');
    expect(screen.getByText('Did you work 24 h?')).toBeOnTheScreen();
    await tap('Yes, save it');
    expect(spans()).toEqual([['2027-01-08T12:00:00.000Z', '2027-01-09T12:00:00.000Z']]);
  });
});

describe('time added by hand', () => {
  it('is saved without a question at 12 h', async () => {
    await typeEntry('7/1/2027', '6', '18');
    expect(spans()).toHaveLength(1);
  });

  it('is asked about at over 12 h', async () => {
    await typeEntry('7/1/2027', '6', '1801');
    expect(screen.getByText('Did you work 12 h 1 min?')).toBeOnTheScreen();
    await tap('Change the time');
    expect(spans()).toEqual([]);
    await tap('Save');
    await tap('Yes, save it');
    expect(spans()).toEqual([['2027-01-07T04:00:00.000Z', '2027-01-07T16:01:00.000Z']]);
  });

  it('is refused when it ends over 15 minutes ahead', async () => {
    await typeEntry('8/1/2027', '13', '1416');
    expect(screen.getByText(/15 minutes in the future/)).toBeVisible();
    expect(spans()).toEqual([]);
  });

  it('keeps its day when it is left half typed overnight', async () => {
    await startJobOffline();
    await tap('Add time');
    type('Start', '8');
    await tap('Back');
    jest.setSystemTime(Date.now() + 20 * HOUR);
    await tap('Add time');
    expect(field('Day').props.value).toBe('08/01/2027');
  });
});
