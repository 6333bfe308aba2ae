import type { Context } from '../http/context';
import { pruneUnfinished } from './unfinished';

export async function pruneFiles(context: Context): Promise<void> {
  await pruneUnfinished(context);
}
