type Field = HTMLInputElement | HTMLTextAreaElement;

function isField(target: unknown): target is Field {
  return target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
}

/** A date field has no caret, so a key held back from it could not be given back. */
export function canReplayTo(target: unknown): boolean {
  return !isField(target) || target.selectionStart !== null;
}

/** Changes the field's text without an event. False when the field has no room for the key. */
function insert(field: Field, key: string): boolean {
  const { selectionStart, selectionEnd, value, maxLength, readOnly } = field;
  if (readOnly || (selectionStart === selectionEnd && value.length === maxLength)) return false;
  field.setRangeText(key, selectionStart ?? 0, selectionEnd ?? 0, 'end');
  return true;
}

/** Draws a held key in its field, unknown to the app. The returned function takes it out again. */
export function preview({ target, key }: KeyboardEvent): () => void {
  if (!isField(target)) return () => {};
  const { value, selectionStart, selectionEnd } = target;
  insert(target, key);
  const drawn = target.value;
  return () => {
    // The app may have set the text meanwhile, and then that text stays.
    if (target.value === drawn) target.setRangeText(value, 0, drawn.length);
    if (target.value === value) target.setSelectionRange(selectionStart, selectionEnd);
  };
}

/** Gives a held key to the app, as if it had just been typed. */
export function replay({ target, key, code }: KeyboardEvent): void {
  const copy = new KeyboardEvent('keydown', { key, code, bubbles: true, cancelable: true });
  if (target?.dispatchEvent(copy) && isField(target) && insert(target, key)) {
    target.dispatchEvent(new InputEvent('input', { bubbles: true, inputType: 'insertText' }));
  }
}
