import { createDigestTable } from '../schema/creates';
import type { MigrationStep } from '../schema/parts';

export const OFFICE_LISTS: MigrationStep[] = [createDigestTable];
