import { Path } from 'react-native-svg';

/** An SVG `Path` and its reflection across x = 0. */
export function MirroredPath(props) {
  return (
    <>
      <Path {...props} />
      <Path {...props} transform='scale(-1 1)' />
    </>
  );
}
