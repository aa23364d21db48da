import { StyleSheet, View } from 'react-native';

import { colors } from '../utils/theme';
import { AppText } from './AppText';
import { FacePhoto } from './FacePhoto';
import { Icon } from './Icon';

/**
 * A round, decorative portrait: the photo, else the initial of `name`, else an
 * icon. Other props (`source`, `photo`, `faceBox`) go to `FacePhoto`.
 *
 * @param {{ name?: string | null, size?: number }} props
 */
export function Avatar({ name, size = 44, style, ...photoProps }) {
  const circle = { width: size, height: size, borderRadius: size / 2 };
  if (photoProps.source) {
    return <FacePhoto style={[circle, style]} {...photoProps} />;
  }

  const initial = Array.from(name ?? '')[0]?.toUpperCase();
  return (
    <View aria-hidden style={[styles.placeholder, circle, style]}>
      {initial ? (
        <AppText
          variant='scoreSmall'
          color={colors.accent}
          allowFontScaling={false}
          style={{ fontSize: size * 0.5, lineHeight: size * 0.7 }}
        >
          {initial}
        </AppText>
      ) : (
        <Icon name='person-outline' size={size * 0.45} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.tintStrong,
    backgroundColor: colors.tint,
  },
});
