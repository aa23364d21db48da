import { SkiaPictureView } from '@shopify/react-native-skia';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLipPicture } from '../../hooks/useLipPicture';
import { getContainedSize } from '../../utils/lipstick/frameGeometry';

/**
 * The whole photo with the look, as Share and Save export it.
 *
 * @param {object} props
 * @param {import('../../services/lipstick').Still} props.still
 * @param {import('../../utils/lipstick/lipLook').LipLook | null} props.look
 * @param {{width: number, height: number}} props.bounds
 */
export function StillView({ still, look, bounds }) {
  const { t } = useTranslation();
  const size = getContainedSize(still.lips.frame, bounds);
  const picture = useLipPicture({ ...still, look }, size);
  return (
    <View accessible role='img' aria-label={t('lipstick.photoLabel')}>
      <SkiaPictureView picture={picture} style={size} />
    </View>
  );
}
