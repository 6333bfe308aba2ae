import { formatMoment } from '../dates';
import type { Photo } from './types';

const METRES_PER_DEGREE = 111_000;

/** A GPS stamp, to no more decimals than its accuracy supports: `-33.92, 18.42 (within 3 km)`. */
export function formatLocation(lat: number | null, lng: number | null, accuracy?: number): string {
  if (lat === null || lng === null) return 'location not captured';
  const position = (decimals: number): string => `${lat.toFixed(decimals)}, ${lng.toFixed(decimals)}`;
  if (accuracy === undefined) return `${position(5)} (accuracy not recorded)`;
  const metres = Math.max(1, Math.ceil(accuracy));
  const radius = metres < 1000 ? `${metres} m` : `${Math.ceil(metres / 100) / 10} km`;
  return `${position(Math.max(0, Math.round(Math.log10(METRES_PER_DEGREE / metres))))} (within ${radius})`;
}

/** Nobody knows when a photo from the gallery was taken. */
export const formatPhotoDate = ({ takenAt, source }: Pick<Photo, 'takenAt' | 'source'>): string =>
  `${source === 'gallery' ? 'From the gallery, added' : 'Taken'} ${formatMoment(takenAt)}`;
