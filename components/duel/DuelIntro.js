import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Portrait, PORTRAIT_ASPECT_RATIO } from '../brand/Portrait';
import { Button } from '../Button';
import { Card } from '../Card';
import { VersusBadge } from './VersusBadge';

/** What a duel is, and the button that starts one. */
export function DuelIntro({ onStart }) {
  const { t } = useTranslation();
  return (
    <Card isBlush>
      <View aria-hidden style={styles.portraits}>
        <View style={styles.portrait}>
          <Portrait styleName='curls' />
        </View>
        <View style={styles.portrait}>
          <Portrait styleName='waves' />
        </View>
        <VersusBadge />
      </View>
      <View style={styles.text}>
        <AppText role='heading' variant='title' align='center'>
          {t('duel.introTitle')}
        </AppText>
        <AppText align='center' color={colors.secondary}>
          {t('duel.introMessage')}
        </AppText>
      </View>
      <Button
        icon='camera-outline'
        label={t('duel.newDuel')}
        onPress={onStart}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  portraits: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  portrait: { width: '42%', aspectRatio: PORTRAIT_ASPECT_RATIO },
  text: { gap: spacing.xs },
});
