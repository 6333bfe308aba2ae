import { createPhone, type Phone } from './engine';
import { platformPorts } from './platform/ports';

/** The one engine, shared by the screens and the background task, so that there is one writer. */
export const phone: Phone = createPhone(platformPorts);
