import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { useServices } from '../../stores/servicesContext';
import { colors, getArchStyle, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ConsentForm } from '../community/ConsentForm';
import { Notice } from '../Notice';
import { ScanPhoto } from '../ScanPhoto';

const PHOTO_WIDTH = 132;

/**
 * Shows `scan` and asks for consent to make it the user's twin profile.
 *
 * @param {object} props
 * @param {import('../../utils/scanHistory').Scan} props.scan
 * @param {() => void} [props.onDone]
 */
export function TwinOptIn({ scan, onDone }) {
  const { t } = useTranslation();
  const { twins } = useServices();
  const action = useAction(consent => twins.setProfile(scan, consent), {
    onSuccess: onDone,
  });
  return (
    <>
      <Card isBlush style={styles.hero}>
        <ScanPhoto
          scan={scan}
          label={t('twins.ownPhoto')}
          style={styles.photo}
        />
        <AppText role='heading' variant='title' align='center'>
          {t('twins.findable')}
        </AppText>
        <AppText align='center'>{t('twins.optInMessage')}</AppText>
      </Card>
      <Notice icon='eye-outline' message={t('twins.optInCaution')} />
      <ConsentForm
        consentLabel={t('twins.isMe')}
        submitLabel={t('twins.optIn')}
        action={action}
      />
    </>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.sm },
  photo: {
    width: PHOTO_WIDTH,
    height: 165,
    borderWidth: 3,
    borderColor: colors.card,
    ...getArchStyle(PHOTO_WIDTH),
  },
});
