import { useState, type ReactElement } from 'react';

/** Renders the first value of `children` and ignores later ones, callback props included. */
export function StaticContent({ children }: { children: ReactElement }): ReactElement {
  const [initialChildren] = useState(children);
  return initialChildren;
}
