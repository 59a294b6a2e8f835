import type { Ref } from 'react';

export type CameraFailure = 'denied' | 'unavailable';

export interface Shutter {
  /** An upright JPEG at its stored size, without metadata. No file is left behind. */
  takePhoto: () => Promise<Uint8Array>;
}

/** Asks for the camera and shows its picture for as long as it is mounted. */
export interface ViewfinderProps {
  ref?: Ref<Shutter>;
  onReady?: () => void;
  onFailure: (failure: CameraFailure) => void;
  /** Turns barcode reading on. It fires for every frame that shows a code. */
  onCode?: (code: string) => void;
}

export const JPEG_QUALITY = 0.8;
