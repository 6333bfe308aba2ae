import { expect, it } from 'vitest';
import { apiAt } from '../support/api';
import { setUpCompany } from '../support/company';
import { sendWork } from '../support/fieldWork';
import { expectWholeCard, waitingCard } from './support/cards';
import { HAS_POSTGRES, newInstallation, serve } from './support/jobcard';

const PHONES = 6;
const JOBS_EACH = 6;

/** A phone's copy of its jobs and the stock, kept up by pulls alone. */
function pulledCopy() {
  const copy = { jobs: {}, stock: {} };
  let since;
  async function pull(api) {
    for (let more = true; more;) {
      const reply = await api.get(since ? `/sync?since=${encodeURIComponent(since)}` : '/sync');
      for (const job of reply.jobs) copy.jobs[job.id] = job;
      for (const { productId, quantity } of reply.stockLevels) copy.stock[productId] = quantity;
      ({ since, more } = reply);
    }
    return copy;
  }
  return pull;
}

it.runIf(HAS_POSTGRES)(
  'loses, doubles and misses nothing when one of two servers is killed mid-sync',
  async () => {
    const settings = await newInstallation('PostgreSQL');
    // Together, so that both meet the empty database.
    const [survivor, victim] = await Promise.all([serve(settings), serve(settings)]);
    const company = await setUpCompany(survivor.url);
    const phones = await Promise.all(
      Array.from({ length: PHONES }, async () => {
        const user = await company.addUser();
        const work = [];
        // A product for each card, so that a stock level that one pull misses is never sent again.
        while (work.length < JOBS_EACH) {
          const product = await company.addProduct({ stock: 10 });
          work.push({ product, card: await waitingCard(company, product, user.id) });
        }
        return { user, work, pull: pulledCopy() };
      }),
    );

    let turn = 0;
    let cutOff = 0;
    /** Takes the servers in turn, as a load balancer would, and asks the other when a call is cut off. */
    async function balanced({ accessToken }, call) {
      const { url } = turn++ % 2 ? survivor : victim;
      return call(apiAt(url, accessToken)).catch((error) => {
        if (url === survivor.url || !(error instanceof TypeError)) throw error;
        // A refused connection never reached the server, and so says nothing of a kill mid-call.
        if (error.cause?.code !== 'ECONNREFUSED') cutOff++;
        return call(apiAt(survivor.url, accessToken));
      });
    }

    let cardsSent = 0;
    let sending = true;
    const pulling = phones.map(async ({ user, pull }) => {
      while (sending) await balanced(user, pull);
    });
    await Promise.all(
      phones.map(async ({ user, work }) => {
        for (const { card } of work) {
          // Each card goes twice at once, as when a phone retries a call that is still under way.
          await Promise.all([1, 2].map(() => balanced(user, (api) => sendWork(api, card))));
          if (++cardsSent === (PHONES * JOBS_EACH) / 3) await victim.stop('SIGKILL');
        }
      }),
    ).finally(() => (sending = false));
    await Promise.all(pulling);
    expect(cutOff).toBeGreaterThan(0);

    for (const { user, work, pull } of phones) {
      for (const { card, product } of work) {
        await expectWholeCard(company.admin.api, card);
        expect(await company.stockOf(product.id)).toBe(8);
      }
      const full = await pulledCopy()(user.api);
      expect(Object.keys(full.jobs)).toHaveLength(JOBS_EACH);
      expect(await pull(user.api)).toEqual(full);
    }
  },
);
