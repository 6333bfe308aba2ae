import { useContext, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RevealContext } from './Page';

/** Lets a new screen finish laying itself out. */
const SETTLE_MS = 150;

interface Props {
  /** It scrolls each time this changes to something truthy. */
  when: boolean | string | undefined;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A part of a page that scrolls itself into view. */
export function Revealed({ when, children, style }: Props): ReactElement {
  const reveal = useContext(RevealContext);
  const view = useRef<View>(null);
  useEffect(() => {
    if (!when) return;
    const timer = setTimeout(() => reveal(view.current), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [reveal, when]);
  return (
    <View ref={view} collapsable={false} style={style}>
      {children}
    </View>
  );
}
