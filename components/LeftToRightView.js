import { View } from 'react-native';

/** A `View` whose content is never mirrored: photos, overlays and charts. */
export function LeftToRightView({ style, ...props }) {
  return <View dir='ltr' style={[{ direction: 'ltr' }, style]} {...props} />;
}
