import { screen } from '@testing-library/react-native';
import { addAnHour, job, startJobOffline, tap, type } from '../../testing/app';
import { drawStroke } from '../../testing/signatureWebView';

async function openSignedCard() {
  await startJobOffline();
  await addAnHour();
  await tap('Complete');
  type("Signer's name", 'Sample Signer');
  drawStroke();
  await tap('Confirm');
  await tap(/^JC-00001/);
}

async function add(what: string) {
  await tap('Add something');
  await tap(what);
}

async function addHalfAnHour() {
  await add('Time');
  type('Day', '4/1/2021');
  type('Start', '8');
  await tap('Took 30 minutes');
  await tap('Save');
}

describe('a finished card', () => {
  it('takes time, a product, a photo and a note, and its signed copy stays as it was', async () => {
    await openSignedCard();
    const signed = job().card;

    await addHalfAnHour();
    expect(screen.getByLabelText('Signed for 1 h')).toBeVisible();
    await add('A product');
    await tap(/^Ball valve/);
    await tap('Add');
    expect(screen.getByText('Added after signing')).toBeVisible();
    await add('A photo');
    await tap('Gallery');
    expect(screen.getByText('From the gallery')).toBeVisible();
    await add('A note');
    type('Note', 'Also fitted a valve');
    await tap('Save');

    expect(job().card).toEqual(signed);
    expect(job().cardWithAdditions).toMatchObject({
      status: 'completed',
      timeEntries: [{}, { end: '2021-01-04T06:30:00.000Z' }],
      jobProducts: [{ quantity: 1 }],
      photos: [{ source: 'gallery' }],
      notes: 'Also fitted a valve',
    });
  });

  it('says when an addition was left half typed', async () => {
    await openSignedCard();
    await add('A note');
    type('Note', 'Also fitted');
    await tap('Back');
    await tap('Finish and save the note');
    await tap('Save');
    expect(job().cardWithAdditions.notes).toBe('Also fitted');
    expect(screen.queryByText(/not saved yet/)).toBeNull();
  });

  it('lets an addition be removed, but not what was signed', async () => {
    await openSignedCard();
    await addHalfAnHour();
    expect(screen.queryByRole('button', { name: /^(Remove|Correct) 1 h/ })).toBeNull();
    await tap('Remove 30 min');
    await tap('Remove');
    expect(job().cardWithAdditions).toMatchObject({ status: 'completed', timeEntries: [{}] });
  });
});
