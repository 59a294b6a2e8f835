import type { ReactNode } from 'react';

/** Reports each code that a USB or Bluetooth scanner types, until the returned function is called. */
export type ListenForScanner = (onScan: (code: string) => void) => () => void;

/** Wraps the screens on which a scanner can be heard. */
export type ScannerHost = (props: { children: ReactNode }) => ReactNode;
