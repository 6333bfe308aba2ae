import { isRecord, trimmedText, type ImportAnswers } from '@jobcard/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { object } from 'yup';
import { errors } from '../http/errors';
import { readQuery } from '../http/input';
import { switchParam } from '../http/listQuery';
import { readFileForm } from '../multipart';
import { CLIENTS, PRODUCTS } from './lists';
import { runImport, type ImportRequest } from './runImport';

const importQuery = object({
  dryRun: switchParam(),
  priceColumn: trimmedText(200),
  fingerprint: trimmedText(64),
});

/** An answer that names none of its row's candidates leaves the row unanswered. */
function readMatches(field: unknown = {}): ImportAnswers['matches'] {
  try {
    const matches: unknown = typeof field === 'string' ? JSON.parse(field) : field;
    if (isRecord(matches)) return matches as ImportAnswers['matches'];
  } catch {
    // Refused below.
  }
  throw errors.invalidField('matches', 'matches must be a JSON object, with an answer for each row number.');
}

async function readImport(request: FastifyRequest): Promise<ImportRequest> {
  const { dryRun, ...query } = readQuery(request, importQuery);
  const { bytes, fields } = await readFileForm(request, { fieldSize: 64 * 1024 });
  return { ...query, bytes, dryRun: dryRun === 'true', matches: readMatches(fields.get('matches')) };
}

export async function importRoutes(app: FastifyInstance): Promise<void> {
  const { context } = app;
  const heavy = { config: { access: 'manager', heavy: true } } as const;

  app.post('/imports/clients', heavy, async (request) =>
    runImport(context, request.user.companyId, CLIENTS, await readImport(request)),
  );

  app.post('/imports/products', heavy, async (request) =>
    runImport(context, request.user.companyId, PRODUCTS, await readImport(request)),
  );
}
