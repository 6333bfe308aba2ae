/** An address at which an `Image` can show a stored file. Release it once it is off screen. */
export interface ShownFile {
  uri: string;
  release(): void;
}

export interface Size {
  width: number;
  height: number;
}

export interface Stroke {
  points: { x: number; y: number }[];
}

export interface Drawing {
  strokes: Stroke[];
}

/** To clear the pad, give it a new `key`. */
export interface SignaturePadProps {
  /** After each stroke. */
  onDrawn(drawing: Drawing): void;
  /** True while a finger is on the pad. */
  onTouching(touching: boolean): void;
}
