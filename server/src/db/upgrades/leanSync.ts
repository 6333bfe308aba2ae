import type { MigrationStep } from '../schema/parts';

export const LEAN_SYNC: MigrationStep[] = [];
