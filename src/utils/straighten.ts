/** What iOS's Smart Punctuation makes of plain quotes and of two hyphens. */
export const smartPunctuation: Record<string, string> = { '‘': "'", '’': "'", '“': '"', '”': '"', '—': '--' };

/** Undoes Smart Punctuation in the one key that turned `before` into `after`. Pasted text stays as it is. */
export function straightenKeystroke(before: string, after: string) {
  if (after.length > before.length + 1) return after;
  const at = after.split('').findIndex((unit, index) => unit !== before[index]);
  const key = after.charAt(at);
  const plain = smartPunctuation[key];
  const isTyped = plain !== undefined && after.split(key).length > before.split(key).length;
  return isTyped ? after.slice(0, at) + plain + after.slice(at + 1) : after;
}
