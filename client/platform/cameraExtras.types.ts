/** What only one platform has beside its camera. */
export interface CameraExtras {
  /** No page may open a browser's settings. */
  openSettings?: () => Promise<void>;
  /** A stored-size JPEG from a file that the user picks, or null when they pick none. */
  pickPhoto?: () => Promise<Uint8Array | null>;
}
