import { useEffect, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TONES } from '../constants/theme';
import { showFile } from '../services/platform/files';
import { Glyph } from './Glyph';

interface Props {
  /** Undefined for an image that is not on this phone. */
  path: string | undefined;
  label: string;
  fit?: 'cover' | 'contain';
  style: StyleProp<ViewStyle>;
}

export function StoredImage({ path, label, fit = 'cover', style }: Props): ReactElement {
  const [shown, setShown] = useState<{ path: string; uri?: string }>();
  useEffect(() => {
    if (!path) return;
    let wanted = true;
    const opening = showFile(path).catch(() => null);
    void opening.then((file) => wanted && setShown({ path, uri: file?.uri }));
    return () => {
      wanted = false;
      void opening.then((file) => file?.release());
    };
  }, [path]);

  const current = path && shown?.path === path ? shown : undefined;
  return (
    <View style={[styles.frame, style]}>
      {current?.uri ? (
        <Image
          source={{ uri: current.uri }}
          accessibilityLabel={label}
          resizeMode={fit}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Glyph name={path && !current ? 'image-outline' : 'image-off-outline'} size={28} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: TONES.neutral.wash,
  },
});
