import { createDigestTable } from '../schema/creates';
import type { MigrationStep } from '../schema/parts';
import { closeAlertsOfRetiredProducts } from '../schema/stock';

export const OFFICE_LISTS: MigrationStep[] = [createDigestTable, closeAlertsOfRetiredProducts];
