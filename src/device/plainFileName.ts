const MAX_NAME_BYTES = 255;

// Separators, invisible characters that can disguise an extension, and what Android's URI parser refuses.
const unsafeCharacters = /[\p{Cc}\p{Cf}\p{Cs}/\\:*?"<>|^`[\]{}]/gu;

/** Makes a name that a server chose into one harmless path segment. */
export function plainFileName(name: string) {
  const characters = [...name.replace(unsafeCharacters, '_').trim()].slice(-MAX_NAME_BYTES);
  // Cutting from the front keeps the extension, which decides what can open the file.
  while (new TextEncoder().encode(characters.join('')).length > MAX_NAME_BYTES) characters.shift();
  return characters.join('').replace(/^\.*$/, '_');
}
