import { isMixedShape } from '../../utils/displayedShape';

/** Returns "Oval", or "Mixed: Oval and Heart" at a low confidence. */
export function formatShape(t, face) {
  const shape = t(`shapes.${face.faceShape}`);
  return isMixedShape(face)
    ? t('result.mixedShape', {
        first: shape,
        second: t(`shapes.${face.secondFaceShape}`),
      })
    : shape;
}
