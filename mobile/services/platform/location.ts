import { SECOND } from '@jobcard/domain';
import * as Location from 'expo-location';
import type { Position } from '../../types/capture';

/** A later fix could be of somewhere else. */
const FIX_DEADLINE = 30 * SECOND;

// A browser would otherwise answer with a fix of any age.
const OPTIONS = { accuracy: Location.Accuracy.High, maximumAge: FIX_DEADLINE };

async function askForFix(): Promise<Position | null> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return null;
  const { coords } = await Location.getCurrentPositionAsync(OPTIONS);
  return { lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy };
}

/** Where the phone is. Null when that is denied, fails or takes too long. Never rejects. */
export function findPosition(): Promise<Position | null> {
  const askedAt = Date.now();
  return askForFix().then(
    // Judged by the clock and not by a timer, which stands still while the app is suspended.
    (position) => (Date.now() - askedAt <= FIX_DEADLINE ? position : null),
    () => null,
  );
}
