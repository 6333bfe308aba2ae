import type { JobProduct, Page, StockLevel } from '@jobcard/domain';
import { OPENING_THOUSANDTHS } from '../company';
import type { Evidence } from './evidence';

type Place = Pick<JobProduct, 'storeId' | 'productId'>;

const placeOf = ({ storeId, productId }: Place): string => `${storeId}/${productId}`;

/** Check 3: each stock level is what the completed cards and the adjustments imply. */
export async function checkStock({ world, jobs }: Evidence): Promise<void> {
  const { stage, record, office, journal } = world;
  const completed = [...jobs.values()].filter(
    ({ status }) => status === 'completed' || status === 'invoiced',
  );
  const movements = [
    ...stage.productIds.map((productId) => ({
      storeId: stage.storeIds[0],
      productId,
      thousandths: OPENING_THOUSANDTHS,
    })),
    ...record.officeActs.filter((act) => act.kind === 'adjustment'),
    ...completed
      .flatMap(({ jobProducts }) => jobProducts)
      // A typed part comes from no store.
      .filter(({ description }) => description === undefined)
      .map((line) => ({ ...line, thousandths: -Math.round(line.quantity * 1_000) })),
  ];
  const { items: levels } = await office.must<Page<StockLevel>>('GET', '/stock?limit=200');
  for (const place of new Set([...levels, ...movements].map(placeOf))) {
    const isHere = (row: Place): boolean => placeOf(row) === place;
    const implied = movements.filter(isHere).reduce((sum, { thousandths }) => sum + thousandths, 0) / 1_000;
    const level = levels.find(isHere)?.quantity ?? 0;
    if (level !== implied) journal.breach('stock', `A level is ${level}, and should be ${implied}.`);
  }
  for (const { status } of jobs.values()) journal.count('outcome', `job ends ${status}`);
}
