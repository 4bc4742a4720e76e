// Panels pass passwords to a shell or to SQL, so no symbols; and nothing that reads as another character.
const ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZabcdefghijkmnpqrstuvwxyz23456789';
const LENGTH = 20;
const UNBIASED_BELOW = 256 - (256 % ALPHABET.length);

export function generatePassword(randomBytes: (count: number) => Uint8Array): string {
  const password = [...randomBytes(2 * LENGTH)]
    .filter((byte) => byte < UNBIASED_BELOW)
    .slice(0, LENGTH)
    .map((byte) => ALPHABET[byte % ALPHABET.length])
    .join('');
  const isStrong =
    password.length === LENGTH && [/[A-Z]/, /[a-z]/, /\d/].every((kind) => kind.test(password));
  return isStrong ? password : generatePassword(randomBytes);
}
