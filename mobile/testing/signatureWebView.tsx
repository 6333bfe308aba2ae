import { act, screen } from '@testing-library/react-native';
import { useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { signatureImage } from '../utils/signatureImage';

export const SCRIBBLE = [0, 40, 80, 120].map((x) => ({ x, y: x % 80 }));
/** The scribble's image, read as the canned server reads a file. */
export const SIGNATURE_BYTES = Buffer.from(
  signatureImage([{ points: SCRIBBLE }]).replace(/.*,/, ''),
  'base64',
).toString();

const post = (data: string) => screen.getByTestId('web view').props.onMessage({ nativeEvent: { data } });
const page = (): { strokes: unknown[] } => screen.getByTestId('web view').props.page.current;

/** Answers the signature library as the page inside its web view does (its h5/js/app.js). */
export function WebView({ ref, ...props }) {
  const state = useRef({ strokes: [] as unknown[] });
  useImperativeHandle(ref, () => ({
    injectJavaScript(script: string) {
      if (script.startsWith('getData(')) post(JSON.stringify(page().strokes));
      if (script.startsWith('fromData('))
        [page().strokes] = JSON.parse(`[${script.slice(9, script.lastIndexOf(')'))}]`);
    },
  }));
  return <View {...props} testID="web view" page={state} />;
}

export const strokesOnPad = () => page().strokes;
export const touchPad = () => act(() => post('BEGIN'));

export function liftFinger(points: { x: number; y: number }[]): void {
  page().strokes.push({ points });
  act(() => post('END'));
}

export function drawStroke(points = SCRIBBLE): void {
  touchPad();
  liftFinger(points);
}
