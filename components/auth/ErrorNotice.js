import { useAccountErrorMessage } from '../../hooks/useAccountAction';
import { Notice } from '../Notice';

/** @param {{ error: Error | null }} props renders nothing without an error */
export function ErrorNotice({ error }) {
  const getErrorMessage = useAccountErrorMessage();
  return error && <Notice tone='error' message={getErrorMessage(error)} />;
}
