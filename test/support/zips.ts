import { packMembers } from '../../dev/panel/files/archiveFormats';

export const zipOf = (texts: Record<string, string>) =>
  packMembers(
    Object.fromEntries(Object.entries(texts).map(([name, text]) => [name, Buffer.from(text)])),
    'zip',
  );

/** Holds 中文.txt under its GBK bytes, with no mark of the encoding. */
export const windowsZip = () =>
  Buffer.from(
    zipOf({ 'NAME.txt': 'text' }).toString('latin1').replaceAll('NAME', '\xd6\xd0\xce\xc4'),
    'latin1',
  );

/** Made by `zip -P` with `testPasswords.zip`. Its a.txt reads "locked". */
export const lockedZip = Buffer.from(
  'UEsDBAoACQAAAJq+J16RyNLqEgAAAAYAAAAFAAAAYS50eHSuXNGGSzok7UL4XAVFfOOG2cZQSwcIkcjS6hIAAAAGAAAAUEsBAh4DCgAJAAAAmr4nXpHI0uoSAAAABgAAAAUAAAAAAAAAAQAAAKSBAAAAAGEudHh0UEsFBgAAAAABAAEAMwAAAEUAAAAAAA==',
  'base64',
);
