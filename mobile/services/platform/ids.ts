import 'react-native-get-random-values';
import { v4 } from 'uuid';

export const randomId = (): string => v4();

export const newId = randomId;
