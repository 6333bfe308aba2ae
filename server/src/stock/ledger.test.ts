import fc from 'fast-check';
import { expect, test } from 'vitest';
import { writeCompany } from '../db/write';
import { ok } from '../testing/caller';
import { startField } from '../testing/field';
import { moveStock } from './ledger';

test('a completed card that takes stock to its threshold opens one alert, which closes when stock rises', async () => {
  const field = await startField();
  const { admin, storeId, productId } = field;
  const alerts = async () => (await ok(admin.get('/alerts'))).items;
  await ok(admin.put('/stock/threshold', { storeId, productId, lowThreshold: 8 }));
  expect(await alerts()).toEqual([]);

  await field.send(...field.job.wholeCard());
  const [alert] = await alerts();
  expect(alert).toMatchObject({ quantity: 8 });
  await field.send(...(await field.addJob()).wholeCard(-8));
  expect(await alerts()).toMatchObject([{ id: alert.id, quantity: 6 }]);

  await ok(admin.post('/stock/adjustments', { storeId, productId, delta: 2.001 }));
  expect(await alerts()).toEqual([]);
});

test('a level is the exact sum of its movements, below zero too, however writes interleave', async () => {
  const { server, admin, storeId, productId, stock } = await startField();
  const writes = fc.sample(fc.array(fc.integer({ min: -9_000, max: 3_000 })), { seed: 3, numRuns: 20 });
  const movement = { storeId, productId, reason: 'adjustment', userId: admin.user.id } as const;
  await Promise.all(
    writes.map((deltas) =>
      writeCompany(server.app.context, admin.company.id, (write) =>
        moveStock(
          write,
          deltas.map((deltaThousandths) => ({ ...movement, deltaThousandths })),
        ),
      ),
    ),
  );
  const expected = writes.flat().reduce((sum, delta) => sum + delta, 10_000);
  const recorded = await server.db.selectFrom('stockMovements').select('deltaThousandths').execute();
  expect(expected).toBeLessThan(0);
  expect(await stock()).toBe(expected / 1000);
  expect(recorded.reduce((sum, row) => sum + row.deltaThousandths, 0)).toBe(expected);
});
