import { ScrollView, StyleSheet, View } from 'react-native';

import { useIsCompact } from '../../hooks/useIsCompact';
import { colors, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { SlideArt } from './SlideArt';

/** One slide of `createSlides`, with `children` below its text. */
export function Slide({ title, message, art, children }) {
  const titleVariant = useIsCompact() ? 'title' : 'display';
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.slide}
    >
      <SlideArt {...art} />
      <View style={styles.text}>
        <AppText role='heading' variant={titleVariant} align='center'>
          {title}
        </AppText>
        <AppText align='center' color={colors.secondary}>
          {message}
        </AppText>
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  slide: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { gap: spacing.xs },
});
