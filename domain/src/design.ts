/** The tokens that the phone, the office and the PDF share, so that they look like one product. */
export const PALETTE = {
  brand: '#347ab8',
  brandSecondary: '#1f3759',
  ground: '#f3f5f8',
  surface: '#ffffff',
  text: '#333333',
  mutedText: '#5f6368',
  hairline: '#d5d9de',
  warning: '#b54708',
  success: '#1a7431',
  danger: '#c62828',
} as const;

export const TYPE_SCALE = { caption: 12, small: 14, body: 16, title: 20, display: 30 } as const;
export const RADII = { control: 5, card: 8, dialog: 15 } as const;

export const STATUS_COLOURS = {
  scheduled: PALETTE.mutedText,
  in_progress: PALETTE.warning,
  completed: PALETTE.success,
  invoiced: PALETTE.brandSecondary,
  cancelled: PALETTE.danger,
} as const;

const READABLE_CONTRAST = 4.5;

const channelsOf = (hex: string): number[] => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

function luminance(hex: string): number {
  const [red = 0, green = 0, blue = 0] = channelsOf(hex).map((channel) => {
    const share = channel / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** WCAG's contrast ratio of two `#rrggbb` colours. */
export function contrast(first: string, second: string): number {
  const [a, b] = [luminance(first) + 0.05, luminance(second) + 0.05];
  return Math.max(a, b) / Math.min(a, b);
}

/** White or black, whichever can be read on this fill. One of them always reaches 4.5:1. */
export const textOn = (fill: string): string =>
  contrast(fill, '#ffffff') >= READABLE_CONTRAST ? '#ffffff' : '#000000';

/** A brand colour, darkened only as far as it must be to be read as text on the ground or a card. */
export function readableInk(colour: string): string {
  if (contrast(colour, PALETTE.ground) >= READABLE_CONTRAST) return colour;
  const darker = channelsOf(colour).map((channel) =>
    Math.floor(channel * 0.94)
      .toString(16)
      .padStart(2, '0'),
  );
  return readableInk(`#${darker.join('')}`);
}
