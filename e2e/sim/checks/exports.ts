import { isDeepStrictEqual } from 'node:util';
import type { Client, ExportReply, JobDetail } from '@jobcard/domain';
import { parse } from 'csv-parse/sync';
import { hoursOf } from '../bill';
import { flagSeen } from '../ledger';
import type { World } from '../world';

// Check 7: an export holds just the cards that were ready, and nothing a second time unless a manager chose that.

/** Each as its job's number, client, item, quantity and unit price. */
async function expectedRows({ office }: World, job: JobDetail): Promise<string[]> {
  const { name: client } = await office.must<Client>('GET', `/clients/${job.clientId}`);
  const labour = {
    name: 'Labour',
    quantity: hoursOf(job.timeEntries),
    unitPriceCents: job.rates?.hourlyRateCents,
  };
  return [labour, ...job.jobProducts]
    .filter(({ quantity }) => quantity > 0)
    .map(({ name, quantity, unitPriceCents }) => [job.number, client, name, quantity, unitPriceCents].join());
}

async function exportedRows({ office }: World, { files }: ExportReply): Promise<string[]> {
  const rows: string[] = [];
  for (const { url } of files) {
    const { body } = await office.send('GET', url);
    for (const row of parse<Record<string, string>>(body, { bom: true, columns: true })) {
      const cents = Math.round(Number(row['Unit price']) * 100);
      rows.push([row['Job number'], row.Client, row.Description, Number(row.Quantity), cents].join());
    }
  }
  return rows;
}

function checkNotRepeated(world: World, job: JobDetail): void {
  const { journal, ledger, record } = world;
  const sourceId = ledger.followUps.get(job.id)?.sourceId ?? job.id;
  const chosenAt = Math.max(...[job.id, sourceId].map((id) => ledger.seenAt(id, flagSeen('recovered'))));
  for (const what of [
    world.jobName(job.id),
    ...job.jobProducts.map(({ quantity }) => `The line of ${quantity}`),
  ]) {
    const before = ledger.exportedAt.get(what);
    if (before && before > chosenAt)
      journal.breach('exports', `${what} was exported twice, and no manager chose that.`, sourceId);
    else if (before) journal.count('outcome', 'exported again by choice');
    ledger.exportedAt.set(what, record.next());
  }
}

/** `ready` is every completed job that did not need review just before the export. */
export async function checkExport(world: World, ready: JobDetail[], reply: ExportReply): Promise<void> {
  const expected: string[] = [];
  for (const job of ready) {
    expected.push(...(await expectedRows(world, job)));
    checkNotRepeated(world, job);
    world.journal.count('outcome', 'job exported');
  }
  const rows = await exportedRows(world, reply);
  if (reply.jobCount !== ready.length || !isDeepStrictEqual(rows.sort(), expected.sort()))
    world.journal.breach(
      'exports',
      `An export has ${rows.join('; ')}, and should have ${expected.join('; ')}.`,
    );
}
