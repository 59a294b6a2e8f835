import { lazy, Suspense, type ComponentProps, type ReactElement } from 'react';

const PhotoImage = lazy(() => import('./PhotoImage'));

export type { ShownPhoto } from './PhotoImage';

/** Keeps the image library out of the web's first load. */
export function PhotoPicture(props: ComponentProps<typeof PhotoImage>): ReactElement {
  return (
    <Suspense>
      <PhotoImage {...props} />
    </Suspense>
  );
}
