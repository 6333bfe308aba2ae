import 'react-native-get-random-values';
import { v4 } from 'uuid';
import { countedIds } from '../engine/syncIds';

export const randomId = (): string => v4();

/** For rows, whose ids travel in every push. */
export const newId = countedIds(randomId);
