import { Refusal } from '../engine/refusal';

/** The fault is the image's own, so saving it again cannot help. */
export class UnreadablePhoto extends Refusal {}
