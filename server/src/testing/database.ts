import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { DatabaseSource } from '../db/open';

export interface ScratchDatabase {
  source: DatabaseSource;
  drop: () => Promise<void>;
}

async function runOn(connectionString: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** An empty database: a schema of its own at `TEST_DATABASE_URL` if that is set, else SQLite in memory. */
export async function scratchDatabase(): Promise<ScratchDatabase> {
  const postgres = process.env.TEST_DATABASE_URL;
  if (!postgres) return { source: { file: ':memory:' }, drop: async () => undefined };
  const schema = `test_${randomUUID().replaceAll('-', '')}`;
  await runOn(postgres, `create schema ${schema}`);
  const url = new URL(postgres);
  url.searchParams.set('options', `-c search_path=${schema}`);
  return { source: { url: url.href }, drop: () => runOn(postgres, `drop schema ${schema} cascade`) };
}
