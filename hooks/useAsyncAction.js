import { showToast } from '../components/toast';
import { useAction } from './useAction';

/**
 * A `useAction` for a button: it runs once at a time, and a failure shows
 * `failureMessage` in a toast.
 *
 * @param {() => Promise<unknown>} action
 * @param {string} failureMessage
 * @returns {{ run: () => Promise<unknown>, isRunning: boolean }} `run` resolves
 *   to the result of `action`, or to null after a reported failure.
 */
export function useAsyncAction(action, failureMessage) {
  const { mutateAsync, isPending } = useAction(action, {
    onError: () => showToast(failureMessage, { tone: 'error' }),
  });
  const run = async () => (isPending ? null : mutateAsync().catch(() => null));
  return { run, isRunning: isPending };
}
