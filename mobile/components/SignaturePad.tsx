import { PALETTE } from '@jobcard/domain';
import { useRef, type ReactElement } from 'react';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';
import type { SignaturePadProps, Stroke } from '../types/platform';

const BARE_PAD = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas { border: 0; box-shadow: none; bottom: 0; }
  .m-signature-pad--footer { display: none; }`;

type PointGroups = Parameters<SignatureViewRef['fromData']>[0];

export function SignaturePad({ onDrawn, onTouching }: SignaturePadProps): ReactElement {
  const pad = useRef<SignatureViewRef>(null);
  const strokes = useRef<Stroke[]>([]);
  return (
    <SignatureCanvas
      ref={pad}
      webStyle={BARE_PAD}
      backgroundColor={PALETTE.surface}
      // On Android this keeps the page from taking a stroke for a scroll.
      nestedScrollEnabled
      onBegin={() => onTouching(true)}
      onEnd={() => {
        onTouching(false);
        pad.current?.getData();
      }}
      onGetData={(json) => {
        strokes.current = JSON.parse(json) as Stroke[];
        onDrawn({ strokes: strokes.current });
      }}
      // iOS may end the web view's process in the background, and the pad then loads again, blank.
      onLoadEnd={() => {
        if (strokes.current.length > 0) pad.current?.fromData(strokes.current as PointGroups);
      }}
    />
  );
}
