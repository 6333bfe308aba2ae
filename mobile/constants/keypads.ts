import { Platform, type KeyboardTypeOptions } from 'react-native';

/** Digits and a decimal mark, which also parts a time or a date: `8.30`, `6.1.2027`. */
export const DIGITS: KeyboardTypeOptions = 'decimal-pad';

/** Also a minus sign and a slash, where the platform has such a keypad. */
export const DIGITS_AND_SIGNS: KeyboardTypeOptions = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'phone-pad',
  default: 'default',
});
