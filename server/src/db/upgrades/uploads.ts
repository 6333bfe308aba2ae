import type { MigrationStep } from '../schema/parts';

export const UPLOADS: MigrationStep[] = [];
