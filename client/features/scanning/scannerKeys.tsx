import { looksScanned, SCANNER_KEY_GAP } from '@retail-loss/domain/typedScans';
import { useEffect, useRef, useState, type ComponentProps, type ReactElement } from 'react';
import { Keyboard, StyleSheet, TextInput } from 'react-native';
import { create } from 'zustand';
import { InputContext, type InputComponent } from '@/components/inputContext';
import type { ListenForScanner, ScannerHost } from './scannerKeys.types';

// React Native hears keys only through a focused text input. So every field watches for a burst,
// and a hidden one takes the focus whenever no other has it.

const useListener = create<{ onScan: ((code: string) => void) | null; blurs: number }>(() => ({
  onScan: null,
  blurs: 0,
}));

export const listenForScanner: ListenForScanner = (onScan) => {
  useListener.setState({ onScan });
  return () => useListener.setState((state) => (state.onScan === onScan ? { onScan: null } : {}));
};

/** What `after` has in place of the text that it doesn't share with `before` at either end. */
function insertedText(before: string, after: string, start: number): string {
  const kept = [...Array(before.length - start + 1).keys()]
    .map((replaced) => before.slice(start + replaced))
    .find((tail) => after.length >= start + tail.length && after.endsWith(tail));
  return after.slice(start, after.length - (kept?.length ?? 0));
}

interface Burst {
  before: string;
  /** Where the caret stood when the burst began. */
  start: number;
  typed: string;
  pause: ReturnType<typeof setTimeout>;
}

/** A field that tells its owner of typed text only once it is known not to be a scan. */
function WatchedInput(props: ComponentProps<InputComponent>): ReactElement {
  const { value = '', onChangeText, onSubmitEditing, onSelectionChange, onBlur } = props;
  const onScan = useListener((state) => state.onScan);
  const [shown, setShown] = useState<string | null>(null);
  const burst = useRef<Burst | null>(null);
  const caret = useRef(value.length);
  if (!onScan) return <TextInput {...props} />;

  const settle = (): boolean => {
    if (!burst.current) return false;
    const { before, start, typed, pause } = burst.current;
    clearTimeout(pause);
    burst.current = null;
    setShown(null);
    const code = insertedText(before, typed, start).trim();
    const scanned = looksScanned(code);
    if (scanned) onScan(code);
    else onChangeText?.(typed);
    return scanned;
  };

  return (
    <TextInput
      {...props}
      value={shown ?? value}
      onChangeText={(typed) => {
        clearTimeout(burst.current?.pause);
        const began = burst.current ?? {
          before: value,
          start: Math.min(caret.current, value.length),
        };
        burst.current = { ...began, typed, pause: setTimeout(settle, SCANNER_KEY_GAP) };
        setShown(typed);
      }}
      onSubmitEditing={(event) => settle() || onSubmitEditing?.(event)}
      onSelectionChange={(event) => {
        caret.current = event.nativeEvent.selection.start;
        onSelectionChange?.(event);
      }}
      onBlur={(event) => {
        settle();
        useListener.setState(({ blurs }) => ({ blurs: blurs + 1 }));
        onBlur?.(event);
      }}
    />
  );
}

function HiddenInput(): ReactElement {
  const input = useRef<TextInput>(null);
  const blurs = useListener((state) => state.blurs);
  useEffect(() => {
    const takeIdleFocus = (): void => {
      if (!TextInput.State.currentlyFocusedInput()) input.current?.focus();
    };
    // The field that was tapped needs a moment to take the focus.
    const moment = setTimeout(takeIdleFocus, SCANNER_KEY_GAP);
    const hiding = Keyboard.addListener('keyboardDidHide', takeIdleFocus);
    return () => {
      clearTimeout(moment);
      hiding.remove();
    };
  }, [blurs]);
  return (
    <WatchedInput
      ref={input}
      testID="scanner-input"
      aria-hidden
      caretHidden
      autoCorrect={false}
      autoCapitalize="none"
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      style={styles.hidden}
    />
  );
}

export const TypingScannerHost: ScannerHost = ({ children }) => {
  const listening = useListener((state) => state.onScan !== null);
  return (
    <InputContext value={WatchedInput}>
      {children}
      {listening && <HiddenInput />}
    </InputContext>
  );
};

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
