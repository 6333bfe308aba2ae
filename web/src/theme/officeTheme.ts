import { createTheme, type CSSProperties, type Theme } from '@mui/material/styles';
import { PALETTE, RADII, readableInk, TYPE_SCALE } from '@jobcard/domain';
import { fillOf } from './fill';

const rem = (pixels: number): string => `${pixels / 16}rem`;
const heading = (size: number): CSSProperties => ({ fontSize: rem(size), fontWeight: 600, lineHeight: 1.3 });

/** MUI draws text and outlines in `main`, so that is the readable ink. Only fills take the colour itself. */
export function officeTheme(primaryColor: string = PALETTE.brand): Theme {
  const fill = fillOf(primaryColor);
  const ink = readableInk(primaryColor);
  return createTheme({
    palette: {
      primary: { main: ink, contrastText: '#ffffff' },
      info: { main: readableInk(PALETTE.brand) },
      success: { main: PALETTE.success },
      warning: { main: PALETTE.warning },
      error: { main: PALETTE.danger },
      text: { primary: PALETTE.text, secondary: PALETTE.mutedText },
      background: { default: PALETTE.ground, paper: PALETTE.surface },
      divider: PALETTE.hairline,
    },
    shape: { borderRadius: RADII.control },
    typography: {
      fontFamily: 'Inter, sans-serif',
      fontWeightMedium: 600,
      fontWeightBold: 600,
      h1: heading(TYPE_SCALE.display),
      h2: heading(TYPE_SCALE.body),
      h3: heading(TYPE_SCALE.small),
      h6: heading(TYPE_SCALE.title),
      body1: { fontSize: rem(TYPE_SCALE.body) },
      body2: { fontSize: rem(TYPE_SCALE.small) },
      caption: { fontSize: rem(TYPE_SCALE.caption) },
      button: { fontSize: rem(TYPE_SCALE.small), textTransform: 'none' },
    },
    components: {
      MuiCssBaseline: { styleOverrides: { body: { overflowWrap: 'break-word' } } },
      MuiAutocomplete: { defaultProps: { slotProps: { paper: { elevation: 8 } } } },
      MuiButtonBase: {
        styleOverrides: { root: { '&.Mui-focusVisible': { outline: `2px solid ${ink}`, outlineOffset: 1 } } },
      },
      MuiButton: {
        defaultProps: { disableElevation: true },
        styleOverrides: {
          root: {
            minHeight: 40,
            flexShrink: 0,
            variants: [
              {
                props: { variant: 'contained', color: 'primary' },
                style: {
                  '--variant-containedBg': fill.colour,
                  '--variant-containedColor': fill.text,
                  // Keeps a very pale button visible on a white card.
                  '&:not(.Mui-disabled)': { boxShadow: `inset 0 0 0 1px ${ink}` },
                  '&:hover': { '--variant-containedBg': fill.pressed },
                },
              },
              { props: { variant: 'outlined' }, style: { backgroundColor: PALETTE.surface } },
            ],
          },
        },
      },
      MuiCard: {
        defaultProps: { variant: 'outlined' },
        styleOverrides: { root: { borderRadius: RADII.card } },
      },
      MuiAlert: {
        styleOverrides: {
          root: { borderRadius: RADII.card },
          action: { alignItems: 'center', flexShrink: 0, paddingTop: 0 },
        },
      },
      MuiDialog: {
        styleOverrides: {
          paper: ({ theme }) => ({
            borderRadius: RADII.dialog,
            [theme.breakpoints.down('sm')]: { margin: 12, width: '100%', maxHeight: 'calc(100% - 24px)' },
          }),
        },
      },
      MuiDialogActions: { styleOverrides: { root: { padding: '8px 24px 20px' } } },
      MuiChip: {
        defaultProps: { size: 'small' },
        styleOverrides: { root: { fontWeight: 600, fontSize: rem(TYPE_SCALE.caption) } },
      },
      MuiLink: { defaultProps: { underline: 'hover' }, styleOverrides: { root: { fontWeight: 600 } } },
      MuiOutlinedInput: {
        styleOverrides: {
          root: { backgroundColor: PALETTE.surface },
          input: { '&::placeholder': { color: PALETTE.mutedText, opacity: 1 } },
        },
      },
      MuiStack: { defaultProps: { useFlexGap: true } },
      MuiTab: { styleOverrides: { root: { minWidth: 0, '&.Mui-focusVisible': { outlineOffset: -2 } } } },
      MuiTableCell: {
        styleOverrides: {
          root: { borderColor: PALETTE.hairline, padding: '10px 16px' },
          alignRight: { fontVariantNumeric: 'tabular-nums' },
          head: { color: PALETTE.mutedText, fontSize: rem(TYPE_SCALE.caption), whiteSpace: 'nowrap' },
        },
      },
      MuiTextField: { defaultProps: { fullWidth: true } },
    },
  });
}
