import type { MigrationStep } from '../schema/parts';

export const SIGNED_CARDS: MigrationStep[] = [];
