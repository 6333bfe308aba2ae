import { createAction, type Reducer } from '@reduxjs/toolkit';
import type { PhoneView } from '../types/phone';

export const viewChanged = createAction<PhoneView>('phone/viewChanged');

/** A slice that is one part of the engine's view. It is not made with Immer, which would walk and freeze it. */
export function mirrorOf<Part extends keyof PhoneView>(
  part: Part,
  initial: PhoneView[Part],
): Reducer<PhoneView[Part]> {
  return (state = initial, action) => (viewChanged.match(action) ? action.payload[part] : state);
}
