import { useEffect, useMemo } from 'react';

import { useServices } from '../stores/servicesContext';

/**
 * A picture of `look` on `lips`, over `image` or transparent, for a
 * `SkiaPictureView` of the given size. It is a hook because React's development
 * build would serialize the pixels of `lips` for every frame if they were a prop.
 *
 * @param {object} scene
 * @param {import('../services/lipstick').Still['image']} [scene.image]
 * @param {import('../utils/lipstick/lipFitting').Lips | null} scene.lips
 * @param {import('../utils/lipstick/lipLook').LipLook | null} scene.look
 * @param {{width: number, height: number}} size
 */
export function useLipPicture({ image, lips, look }, { width, height }) {
  const { lipstick } = useServices();
  const picture = useMemo(
    () => lipstick.recordPicture({ image, lips, look }, { width, height }),
    [lipstick, image, lips, look, width, height]
  );
  // Thirty pictures a second hold native memory that the collector cannot see.
  useEffect(() => () => picture.dispose(), [picture]);
  return picture;
}
