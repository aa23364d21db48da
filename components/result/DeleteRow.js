import { ListRow } from '../ListRow';

/** The row that deletes a saved result. */
export function DeleteRow({ title, onPress }) {
  return (
    <ListRow
      isDestructive
      icon='trash-outline'
      title={title}
      trailing={null}
      onPress={onPress}
    />
  );
}
