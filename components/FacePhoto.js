import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { computePhotoFrame, mapPointToView } from '../utils/photoFraming';
import { colors } from '../utils/theme';
import { LeftToRightView } from './LeftToRightView';

/**
 * @typedef {object} PhotoMapping
 * @property {number} width of the view
 * @property {number} height of the view
 * @property {(point: [number, number]) => [number, number]} mapPoint from 0-1
 *   photo coordinates to view coordinates
 */

/**
 * A photo that fills its view, framed on the face and never mirrored. `style`
 * must give the view a size. Without `faceBox` the photo is centred and there
 * is no overlay.
 *
 * @param {object} props
 * @param {string | import('expo-image').ImageSource | null} props.source
 * @param {import('../utils/photoFraming').Size} [props.photo]
 * @param {import('../utils/photoFraming').Box} [props.faceBox] 0-1 coordinates
 * @param {number} [props.zoom] fraction of the view that the face spans
 * @param {string} [props.label] accessibility label; omit when decorative
 * @param {() => void} [props.onLoad]
 * @param {(mapping: PhotoMapping) => import('react').ReactNode} [props.children]
 *   renders an overlay
 */
export function FacePhoto({
  source,
  photo,
  faceBox,
  zoom = 0.6,
  label,
  onLoad,
  style,
  children,
}) {
  const [view, setView] = useState(null);
  const frame =
    faceBox && view && computePhotoFrame({ view, photo, faceBox, zoom });

  function measureView({ nativeEvent: { layout } }) {
    // A hidden screen reports a zero size.
    if (layout.width > 0) setView(layout);
  }

  return (
    <View style={[styles.container, style]}>
      <LeftToRightView style={StyleSheet.absoluteFill} onLayout={measureView}>
        {(frame || !faceBox) && (
          <Image
            source={source}
            accessible={Boolean(label)}
            accessibilityLabel={label ?? ''}
            cachePolicy='memory'
            onLoad={onLoad}
            style={frame ? getFrameStyle(frame) : StyleSheet.absoluteFill}
          />
        )}
        {frame &&
          children?.({
            width: view.width,
            height: view.height,
            mapPoint: point => mapPointToView(frame, point),
          })}
      </LeftToRightView>
    </View>
  );
}

function getFrameStyle({ x, y, width, height }) {
  return { position: 'absolute', left: x, top: y, width, height };
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', backgroundColor: colors.tint },
});
