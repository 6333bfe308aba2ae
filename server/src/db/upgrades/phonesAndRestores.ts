import type { MigrationStep } from '../schema/parts';

export const PHONES_AND_RESTORES: MigrationStep[] = [];
