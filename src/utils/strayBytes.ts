/**
 * A byte that its file's encoding cannot explain is held in the text as one of the last private-use
 * characters, so that it is saved as it was.
 */
const FIRST = 0x10fe00;

export const strayByte = /[\u{10fe00}-\u{10feff}]/u;

export const strayCharacterOf = (byte: number) => String.fromCodePoint(FIRST + byte);

export const strayByteOf = (character: string) => (character.codePointAt(0) ?? FIRST) - FIRST;

/** As `\xE9`. */
export const showStrayBytes = (text: string) =>
  text.replace(
    new RegExp(strayByte, 'gu'),
    (character) => `\\x${strayByteOf(character).toString(16).toUpperCase().padStart(2, '0')}`,
  );
