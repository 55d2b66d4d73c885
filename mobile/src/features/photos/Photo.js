import { ImageManipulator } from 'expo-image-manipulator';
import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { radius } from '../../shared/theme/index.js';
import { Touchable } from '../../shared/ui/index.js';

const FOLDED = { height: 220 };

/** A photo from base64. A tap shows it at full width. */
export function Photo({ base64 }) {
  const uri = `data:image/jpeg;base64,${base64}`;
  const [aspectRatio, setAspectRatio] = useState(null);

  async function enlarge() {
    // Android's Image.getSize refuses a data address.
    const { width, height } = await ImageManipulator.manipulate(uri).renderAsync();
    setAspectRatio(width / height);
  }
  const toggle = aspectRatio ? () => setAspectRatio(null) : enlarge;
  return (
    <Touchable aria-label={aspectRatio ? 'Shrink the photo' : 'Enlarge the photo'} onPress={toggle}>
      <Image
        source={{ uri }}
        resizeMode="contain"
        style={[styles.photo, aspectRatio ? { aspectRatio } : FOLDED]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ photo: { width: '100%', borderRadius: radius.control } });
