import { SAMPLE_IDS, sampleId } from '@jobcard/domain/samples';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  button,
  currentEngine,
  field,
  job,
  killAndRelaunch,
  obstructStorage,
  pass,
  reconnect,
  settle,
  startJobOffline,
  tap,
  type,
} from '../../testing/app';
import { server, STORES } from '../../testing/cannedServer';

async function chooseValve() {
  await tap('Add product');
  await tap(/^Ball valve/);
}

async function openProducts() {
  await startJobOffline();
  await tap('Products', 'tab');
}

const quantities = () => job().card.jobProducts.map(({ quantity }) => quantity);

describe('a product line', () => {
  it('takes a quantity with a comma, a point, no leading zero or spaces round it', async () => {
    await openProducts();
    for (const typed of ['1,5', '1.5', ',5', ' 2 ']) {
      await chooseValve();
      type('Quantity', typed);
      await tap('Add');
    }
    expect(quantities()).toEqual([1.5, 1.5, 0.5, 2]);
  });

  it('refuses a quantity that is no number, zero or too fine, and keeps it as typed', async () => {
    await openProducts();
    await chooseValve();
    for (const [typed, message] of [
      ['1,2,3', 'Enter a number, such as 2 or 1.5.'],
      ['0', 'The quantity must be more than 0.'],
      ['1.2345', 'Use at most 3 decimals.'],
    ]) {
      type('Quantity', typed);
      await tap('Add');
      expect(screen.getByText(message)).toBeVisible();
      expect(field('Quantity').props.value).toBe(typed);
    }
    expect(quantities()).toEqual([]);
  });

  it('is added once by a double tap, which goes back once', async () => {
    await openProducts();
    await chooseValve();
    const add = button('Add');
    fireEvent.press(add);
    fireEvent.press(add);
    await settle();
    expect(quantities()).toEqual([1]);
    expect(button('Add product')).toBeVisible();
  });

  it('shows twenty rows for twenty saves at once, and sends them zipped in a form that the phone can', async () => {
    await openProducts();
    const line = { productId: sampleId(20), storeId: STORES[0].id, quantity: 1 };
    const saves = Array.from({ length: 20 }, (_, index) => ({ ...line, id: sampleId(100 + index) }));
    await act(() =>
      Promise.all(saves.map((save) => currentEngine().capture.addProduct(SAMPLE_IDS.job, save))),
    );
    expect(screen.getAllByText('1 × Ball valve')).toHaveLength(20);

    await reconnect();
    expect(server.card.jobProducts).toHaveLength(20);
    expect(server.arrivals.some(({ zipped }) => zipped)).toBe(true);
  });

  it('says when it could not be saved, and keeps what was typed', async () => {
    await openProducts();
    await chooseValve();
    type('Quantity', '2,5');
    const makeRoom = obstructStorage('full');
    await tap('Add');
    expect(screen.getByText(/^Not saved/)).toBeVisible();
    await makeRoom();
    await tap('Add');
    expect(quantities()).toEqual([2.5]);
  });

  it('is found by SKU, shows what is on hand, and remembers its store after a restart', async () => {
    server.stores = STORES;
    await openProducts();
    await tap('Add product');
    type('Search products', 'bv-15');
    expect(screen.queryByText('Copper pipe')).toBeNull();
    await tap(/^Ball valve/);
    expect(screen.getByRole('radio', { name: 'Main store, 6 on hand at the last sync' })).not.toBeChecked();
    await tap('Add');
    expect(screen.getByText('Choose the store that it came from.')).toBeVisible();
    await tap(/^Van/, 'radio');
    await tap('Add');
    await pass(1_000);

    await killAndRelaunch();
    await tap(/^JC-00001/);
    await tap('Products', 'tab');
    await chooseValve();
    expect(screen.getByRole('radio', { name: /^Van/ })).toBeChecked();
  });
});

describe('the picker', () => {
  it('opens on the product that was used last', async () => {
    await openProducts();
    await tap('Add product');
    const listed = () => screen.getAllByText(/^(Ball valve|Copper pipe)$/).map(({ props }) => props.children);
    expect(listed()).toEqual(['Ball valve', 'Copper pipe']);
    await tap(/^Copper pipe/);
    await tap('Add');
    await tap('Add product');
    expect(listed()).toEqual(['Copper pipe', 'Ball valve']);
  });
});

describe('a part that is not in the catalogue', () => {
  async function typePart() {
    server.stores = STORES;
    await openProducts();
    await tap('Add product');
    type('Search products', 'Flexi hose ');
    await tap('Add an unlisted part');
  }

  it('is named from the search, and needs no store or price', async () => {
    await typePart();
    await tap('Add');
    expect(screen.getByText('1 × Flexi hose')).toBeVisible();
    expect(job().card.jobProducts).toMatchObject([
      { description: 'Flexi hose', productId: null, storeId: null, unitPriceCents: null },
    ]);
  });

  it('takes a price as people type it, refuses an ambiguous one, and can be corrected', async () => {
    await typePart();
    type('Price each', '1,250');
    await tap('Add');
    expect(screen.getByText(/could be read two ways/)).toBeVisible();
    type('Price each', 'R 85,50');
    await tap('Add');
    await tap('Correct 1 × Flexi hose');
    await tap('One more');
    await tap('Save');
    expect(job().card.jobProducts).toMatchObject([
      { description: 'Flexi hose', quantity: 2, unitPriceCents: 8_550 },
    ]);
  });
});
