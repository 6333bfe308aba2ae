import { PALETTE } from '@jobcard/domain';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import Pad from 'signature_pad';
import type { SignaturePadProps } from '../types/platform';

/** The canvas's `touch-action` keeps the page still, so this twin has no need of `onTouching`. */
export function SignaturePad({ onDrawn }: SignaturePadProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const drawn = useEffectEvent((pad: Pad) => onDrawn({ strokes: [...pad.toData()] }));

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return;
    const pad = new Pad(canvas, { backgroundColor: PALETTE.surface });
    pad.addEventListener('endStroke', () => drawn(pad));
    // Sizing a canvas wipes it, so the strokes are drawn again.
    const observer = new ResizeObserver(() => {
      if (canvas.offsetWidth === 0) return;
      const strokes = pad.toData();
      canvas.width = canvas.offsetWidth * devicePixelRatio;
      canvas.height = canvas.offsetHeight * devicePixelRatio;
      canvas.getContext('2d')?.scale(devicePixelRatio, devicePixelRatio);
      pad.fromData(strokes);
    });
    observer.observe(canvas);
    return () => {
      observer.disconnect();
      pad.off();
    };
  }, []);

  return <canvas ref={canvasRef} style={{ width: '100%', height: '100%' }} />;
}
