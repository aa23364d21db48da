import { useMutation } from '@tanstack/react-query';

import { ApiError } from '../services/apiError';

/**
 * Tracks an asynchronous action of the user. It also runs offline, so that a
 * failure is shown instead of a paused spinner.
 *
 * @param {(input: any) => Promise<unknown>} action
 * @param {{ onSuccess?: Function, onError?: (error: Error) => void }} [callbacks]
 */
export function useAction(action, { onSuccess, onError } = {}) {
  return useMutation({
    mutationFn: input => action(input),
    networkMode: 'always',
    onSuccess,
    onError(error) {
      if (!(error instanceof ApiError)) console.warn('Action failed', error);
      onError?.(error);
    },
  });
}
