import { ActivityIndicator } from 'react-native-paper';

import { useAccountAction } from '../../hooks/useAccountAction';
import { confirmAction } from '../../stores/dialogStore';
import { ListRow } from '../ListRow';

/**
 * A `ListRow` that asks, then runs `action` with a spinner. Other props go to
 * `ListRow`.
 *
 * @param {object} props
 * @param {Parameters<typeof confirmAction>[0]} props.confirmation
 * @param {() => Promise<unknown>} props.action
 * @param {(result: unknown) => void} [props.onSuccess]
 */
export function ConfirmedActionRow({
  confirmation,
  action,
  onSuccess,
  ...props
}) {
  const { isPending, mutate } = useAccountAction(action, onSuccess);

  async function confirmAndRun() {
    if (!isPending && (await confirmAction(confirmation))) mutate();
  }

  return (
    <ListRow
      aria-busy={isPending}
      trailing={
        isPending ? <ActivityIndicator aria-hidden size={18} /> : undefined
      }
      onPress={confirmAndRun}
      {...props}
    />
  );
}
