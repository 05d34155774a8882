import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import {
  FAVICON_BACKGROUND_COLOR,
  MONOGRAM_TEXT_COLOR,
  getSiteMonogram
} from '../../libs/format/SiteMonogram';
import AppText from './AppText';
import IconBadge from './IconBadge';

/** The image at the local `imageUri`, or the monogram of `host` when there is none. */
export default function SiteIcon({ host, imageUri, size = 32 }) {
  const [failedUri, setFailedUri] = useState(null);
  const shape = { width: size, height: size, borderRadius: size * 0.26 };

  if (imageUri && imageUri !== failedUri) {
    return (
      <Image
        aria-hidden
        accessibilityIgnoresInvertColors
        source={{ uri: imageUri }}
        onError={() => setFailedUri(imageUri)}
        style={[shape, styles.image]}
      />
    );
  }

  const { letter, color } = getSiteMonogram(host);
  if (letter === '') return <IconBadge iconName="globe-outline" size={size} />;
  return (
    <View aria-hidden style={[shape, styles.monogram, { backgroundColor: color }]}>
      <AppText
        weight="bold"
        allowFontScaling={false}
        style={[styles.letter, { fontSize: size * 0.47, lineHeight: size }]}
      >
        {letter}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  image: { backgroundColor: FAVICON_BACKGROUND_COLOR },
  monogram: { alignItems: 'center', justifyContent: 'center', borderCurve: 'continuous' },
  letter: { color: MONOGRAM_TEXT_COLOR }
});
