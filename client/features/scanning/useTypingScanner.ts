import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { listenForScanner } from './scannerKeys';

/** Hears a USB or Bluetooth scanner while this screen is in front, whatever has the focus. */
export function useTypingScanner(onScan: (code: string) => void, enabled = true): void {
  const listening = useIsFocused() && enabled;
  const report = useEffectEvent(onScan);
  useEffect(() => (listening ? listenForScanner((code) => report(code)) : undefined), [listening]);
}
