import { darken, lighten } from '@mui/material/styles';
import { textOn } from '@jobcard/domain';

export interface Fill {
  colour: string;
  text: string;
  /** For a hovered or selected part. It moves away from the text, so contrast only rises. */
  pressed: string;
}

export function fillOf(colour: string): Fill {
  const text = textOn(colour);
  return { colour, text, pressed: text === '#ffffff' ? darken(colour, 0.25) : lighten(colour, 0.3) };
}
