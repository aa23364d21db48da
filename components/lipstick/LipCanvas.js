import { SkiaPictureView } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';

import { useServices } from '../../stores/servicesContext';

/**
 * Draws `look` on `lips`, over `image` or over whatever is behind the canvas.
 *
 * @param {object} props
 * @param {import('../../services/lipstick').Still['image']} [props.image]
 * @param {import('../../utils/lipstick/lipFitting').Lips | null} props.lips
 * @param {import('../../utils/lipstick/lipLook').LipLook | null} props.look
 * @param {number} props.width
 * @param {number} props.height
 */
export function LipCanvas({ image, lips, look, width, height }) {
  const { lipstick } = useServices();
  const picture = useMemo(
    () => lipstick.recordPicture({ image, lips, look }, { width, height }),
    [lipstick, image, lips, look, width, height]
  );
  // Thirty pictures a second hold native memory that the collector cannot see.
  useEffect(() => () => picture.dispose(), [picture]);

  return <SkiaPictureView picture={picture} style={{ width, height }} />;
}
