import { Children, Fragment } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';

/** Start offset of the title in a `ListRow` that has an icon. */
const ROW_TITLE_INSET = 56;

/**
 * A card of rows with a divider between each two.
 *
 * @param {{ dividerInset?: number }} props
 */
export function ListGroup({
  dividerInset = ROW_TITLE_INSET,
  children,
  ...props
}) {
  return (
    <Card isFlush {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider inset={dividerInset} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
