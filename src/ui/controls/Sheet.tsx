import { lazy, type ReactElement, Suspense } from 'react';

import { Overlay } from './Dialog';
import type { SheetProps } from './SheetBody';

/** The sheet brings Reanimated with it, so it is fetched only when one opens. */
const SheetBody = lazy(() => import('./SheetBody'));

export function Sheet(props: SheetProps): ReactElement {
  return (
    <Suspense>
      <Overlay label={props.title} onClose={props.onClose}>
        <SheetBody {...props} />
      </Overlay>
    </Suspense>
  );
}
