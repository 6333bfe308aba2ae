import { createAction, type Reducer } from '@reduxjs/toolkit';
import { EMPTY_VIEW } from '../services/engine';
import type { PhoneView } from '../types/phone';

const OPENING: PhoneView = { session: { phase: 'opening' }, ...EMPTY_VIEW };

export const viewChanged = createAction<PhoneView>('phone/viewChanged');

/** A slice that is one part of the engine's view. It is not made with Immer, which would walk and freeze it. */
export function mirrorOf<Part extends keyof PhoneView>(part: Part): Reducer<PhoneView[Part]> {
  return (state = OPENING[part], action) => (viewChanged.match(action) ? action.payload[part] : state);
}
