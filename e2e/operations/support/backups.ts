import { join } from 'node:path';
import type { Page, Product, StockLevel } from '@jobcard/domain';
import Sqlite from 'better-sqlite3';
import { expect } from 'vitest';
import { setUpCompany, signIn, type SampleCompany } from '../../support/company';
import { sendWork, type Captured } from '../../support/fieldWork';
import { waitingCard } from './cards';
import {
  jobcard,
  newInstallation,
  serve,
  temporaryFolder,
  type DatabaseKind,
  type ServerProcess,
  type Settings,
} from './jobcard';

export interface BackedUp {
  settings: Settings;
  server: ServerProcess;
  company: SampleCompany;
  /** There were 10, and the sent card used 2. */
  product: Product;
  card: { sent: Captured; waiting: Captured };
  backup: string;
}

/** A running server, backed up with one job done and another whose card is still on the phone. */
export async function backedUpCompany(kind: DatabaseKind): Promise<BackedUp> {
  const settings = await newInstallation(kind);
  const server = await serve(settings);
  const company = await setUpCompany(server.url);
  const product = await company.addProduct({ stock: 10, lowThreshold: 9 });
  const card = { sent: await waitingCard(company, product), waiting: await waitingCard(company, product) };
  await sendWork(company.technician.api, card.sent);
  const backup = join(temporaryFolder(), 'last night');
  expect(await jobcard(settings, 'backup', backup)).toMatchObject({ code: 0, stderr: '' });
  return { settings, server, company, product, card, backup };
}

/** The office on a new session, as after a restore without the replaced database. */
export async function signInAgain(
  company: SampleCompany,
): Promise<Pick<SampleCompany, 'admin' | 'job' | 'stockOf'>> {
  const admin = await signIn(company.admin.api.url, company.admin.email);
  return {
    admin,
    job: (id) => admin.api.get(`/jobs/${id}`),
    async stockOf(productId) {
      const { items } = await admin.api.get<Page<StockLevel>>(`/stock?productId=${productId}`);
      return items[0]?.quantity ?? 0;
    },
  };
}

/** Every row of the product's tables in a SQLite data folder, in a fixed order. */
export function rowsOf(folder: string): Record<string, unknown[]> {
  const database = new Sqlite(join(folder, 'jobcard.db'), { fileMustExist: true });
  const tables = database.prepare<[], string>(
    "select name from sqlite_master where type = 'table' and name not like 'kysely%' and name not like 'sqlite%' and name not like 'jobSearch_%'",
  );
  const byContent = (a: unknown, b: unknown): number => JSON.stringify(a).localeCompare(JSON.stringify(b));
  const rows = tables
    .pluck()
    .all()
    .map((name) => [name, database.prepare(`select * from "${name}"`).all().sort(byContent)] as const);
  database.close();
  return Object.fromEntries(rows);
}
