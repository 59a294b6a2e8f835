import type { FlashList, FlashListProps, FlashListRef } from '@shopify/flash-list';
import { lazy, Suspense, type ReactElement, type Ref } from 'react';
import { Loading } from './Loaded';

// Several routes show long lists, which would otherwise put the library in the web's first load.
const LazyList = lazy(async () => ({
  default: (await import('@shopify/flash-list')).FlashList,
})) as typeof FlashList;

export function LongList<Row>(
  props: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> },
): ReactElement {
  return (
    <Suspense fallback={<Loading />}>
      <LazyList {...props} />
    </Suspense>
  );
}
