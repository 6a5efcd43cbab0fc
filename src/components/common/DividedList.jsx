import { Children, Fragment } from 'react';
import { Divider } from './Divider';

/** Renders `children` with a divider between each pair. */
export function DividedList({ children }) {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));
}
