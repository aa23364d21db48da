import { usePhotoUri } from '../hooks/useCaptureFiles';
import { useHistoryScans } from '../stores/recordStore';
import { useUser } from '../stores/sessionStore';
import { Avatar } from './Avatar';

/**
 * The current user's `Avatar`, from their newest saved scan.
 *
 * @param {{ size?: number }} props
 */
export function UserAvatar({ size }) {
  const [newestScan] = useHistoryScans();
  return (
    <Avatar
      size={size}
      name={useUser()?.displayName}
      source={usePhotoUri(newestScan)}
      photo={newestScan?.photo}
      faceBox={newestScan?.faceBox}
    />
  );
}
