import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import { Card } from './Card';

/** A card of rows with a divider between each two. */
export function RowCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card>
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <Divider bold horizontalInset />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
