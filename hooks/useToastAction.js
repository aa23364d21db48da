import { showToast } from '../components/toast';
import { useAccountErrorMessage } from './useAccountErrorMessage';
import { useAction } from './useAction';

/** A `useAction` that reports its failure in a toast. */
export function useToastAction(action, onSuccess) {
  const getErrorMessage = useAccountErrorMessage();
  return useAction(action, {
    onSuccess,
    onError: error => showToast(getErrorMessage(error), { tone: 'error' }),
  });
}
