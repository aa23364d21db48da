import { useMutation } from '@tanstack/react-query';

import { ApiError } from '../services/apiError';
import { showToast } from '../services/toast';

/**
 * Tracks an asynchronous action of the user. It also runs offline, so that a
 * failure is shown instead of a paused spinner.
 *
 * @param {(input: any) => Promise<unknown>} action
 * @param {object} [options]
 * @param {(result: any, input: any) => void} [options.onSuccess]
 * @param {(error: Error) => void} [options.onError]
 * @param {string | ((error: Error) => string)} [options.failureMessage]
 *   Shown in a toast. Without it, the caller displays `error`.
 * @returns {import('@tanstack/react-query').UseMutationResult & { run: () => Promise<unknown> }}
 *   `run` is a press handler: it passes no input, and resolves to the result
 *   of `action`, or to null after a failure or while `action` is pending.
 */
export function useAction(action, { onSuccess, onError, failureMessage } = {}) {
  const mutation = useMutation({
    mutationFn: input => action(input),
    networkMode: 'always',
    onSuccess,
    onError(error) {
      if (!(error instanceof ApiError)) console.warn('Action failed', error);
      if (failureMessage) {
        const message =
          typeof failureMessage === 'function'
            ? failureMessage(error)
            : failureMessage;
        showToast(message, { tone: 'error' });
      }
      onError?.(error);
    },
  });
  // `onError` has already reported the rejection.
  const run = async () =>
    mutation.isPending ? null : mutation.mutateAsync().catch(() => null);
  return { ...mutation, run };
}
