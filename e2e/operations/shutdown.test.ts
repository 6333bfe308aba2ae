import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { setUpCompany } from '../support/company';
import { waitingCard } from './support/cards';
import { newInstallation, serve, serveAgain } from './support/jobcard';

/** A push that the server has begun to handle, and whose body is still to come. */
async function beginPush(url, accessToken) {
  const headers = {
    authorization: `Bearer ${accessToken}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const push = request(`${url}/sync/outbox`, { method: 'POST', headers });
  await once(push, 'continue');
  return push;
}

it.each(['SIGTERM', 'SIGINT'])(
  'on %s, answers the push under way and leaves the database in one file',
  async (signal) => {
    const settings = await newInstallation();
    const server = await serve(settings);
    const company = await setUpCompany(server.url);
    const card = await waitingCard(company, await company.addProduct());
    const push = await beginPush(server.url, company.technician.accessToken);

    const stopped = server.stop(signal);
    await expect
      .poll(() =>
        fetch(`${server.url}/health`).then(
          ({ ok }) => ok,
          () => false,
        ),
      )
      .toBe(false);
    const [reply] = await once(push.end(JSON.stringify({ ops: card.ops })), 'response');

    expect((await json(reply)).results).toMatchObject(card.ops.map(() => ({ status: 'applied' })));
    expect((await stopped).code).toBe(0);
    expect(readdirSync(settings.DATA_DIR)).not.toContain('jobcard.db-wal');
    await serveAgain(settings, server);
    expect((await company.job(card.jobId)).status).toBe('completed');
  },
);

it('stops although a phone never finishes its request', async () => {
  const server = await serve(await newInstallation());
  const { technician } = await setUpCompany(server.url);
  const cutOff = once(await beginPush(server.url, technician.accessToken), 'error');
  expect((await server.stop()).code).toBe(0);
  expect(await cutOff).toMatchObject([{ code: 'ECONNRESET' }]);
});
