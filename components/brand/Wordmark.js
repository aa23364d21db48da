import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { spacing } from '../../utils/theme';
import { serifFonts } from '../../utils/typography';
import { AppText } from '../AppText';
import { LeftToRightView } from '../LeftToRightView';

/** The brand mark and the app's name, identical in every language. */
export function Wordmark() {
  return (
    <LeftToRightView style={styles.wordmark}>
      <Image
        source={require('../../assets/images/mark.png')}
        accessibilityLabel=''
        style={styles.mark}
      />
      <AppText
        variant='scoreSmall'
        allowFontScaling={false}
        style={styles.name}
      >
        Lumela
      </AppText>
    </LeftToRightView>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  mark: { width: 32, height: 32 },
  name: { fontFamily: serifFonts.medium, fontSize: 27, lineHeight: 32 },
});
