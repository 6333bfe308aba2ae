import { expect, it, onTestFinished } from 'vitest';
import { enterSampleCompany, SIGN_INS } from '../../scripts/demo/sampleCompany';
import { startStandIn } from '../standIn';
import { signIn } from '../support/company';

it('gives the demo a job in each state, late work to review, a low-stock alert and sign-ins that work', async () => {
  const { url, close } = await startStandIn();
  onTestFinished(close);
  await enterSampleCompany(url);

  const [admin, manager, technician] = await Promise.all(
    ['admin', 'manager', 'technician'].map((who) => signIn(url, SIGN_INS[who], SIGN_INS.password)),
  );
  expect([admin.role, manager.role, technician.role]).toEqual(['admin', 'manager', 'employee']);
  const { items: jobs } = await manager.api.get('/jobs');
  expect(new Set(jobs.map(({ status }) => status))).toEqual(
    new Set(['scheduled', 'in_progress', 'completed', 'invoiced', 'cancelled']),
  );
  expect(jobs.filter(({ needsReview }) => needsReview)).toMatchObject([{ status: 'cancelled' }]);
  expect((await manager.api.get('/alerts')).items).toMatchObject([{ sku: 'ELE-3K' }]);
  expect(
    (await technician.api.get('/sync')).jobs.filter(({ status }) => status === 'scheduled'),
  ).toHaveLength(2);
});
