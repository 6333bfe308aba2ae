import { useIsFocused } from '@react-navigation/native';
import type { RootState } from '../store';
import { useAppSelector } from '../store/hooks';

const unchanged = (): boolean => true;

/** Follows the store only while its screen is in front, so that a save draws none of the screens behind. */
export function useFrontSelector<Value>(select: (state: RootState) => Value): Value {
  return useAppSelector(select, useIsFocused() ? Object.is : unchanged);
}
