import { LIMITS } from '@jobcard/domain';
import type { Size } from '../types/platform';

/** The size at which a photo is kept: within the long edge, and never enlarged. */
export function keptSize({ width, height }: Size): Size {
  const scale = Math.min(1, LIMITS.photoLongEdge / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
