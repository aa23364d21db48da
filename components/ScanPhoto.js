import { usePhotoUri } from '../hooks/useCaptureFiles';
import { FacePhoto } from './FacePhoto';

/**
 * The `FacePhoto` of a stored scan or mood. Other props go to `FacePhoto`.
 *
 * @param {{ scan: import('../services/records/recordSchema').Scan }} props
 */
export function ScanPhoto({ scan, ...props }) {
  return (
    <FacePhoto
      source={usePhotoUri(scan)}
      photo={scan.photo}
      faceBox={scan.faceBox}
      {...props}
    />
  );
}
