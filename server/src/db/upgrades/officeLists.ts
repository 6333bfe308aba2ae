import type { MigrationStep } from '../schema/parts';

export const OFFICE_LISTS: MigrationStep[] = [];
