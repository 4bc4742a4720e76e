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

/** The same by bsdtar with AES-256, and a b.txt of 3,000 lines. */
export const aesZip = Buffer.from(
  'UEsDBBQACQBjAIUWKF4AAAAAAAAAAAYAAAAFACsAYS50eHRVVA0AB1pPQGtaT0BrWk9Aa3V4CwABBAAAAAAEAAAAAAGZBwACAEFFAwgAN/u12/U4W+yWIPMfhy6MpUKXNOqQXFG4zKsdNG94sJZgzPaLUEsHCAAAAAAkAAAABgAAAFBLAwQUAAkAYwCFFiheAAAAAAAAAADIrwAABQArAGIudHh0VVQNAAdaT0BrWk9Aa1pPQGt1eAsAAQQAAAAABAAAAAABmQcAAQBBRQMIAOphs0jzqPBpPSCVI+hzj2cCmbxUop6C8rxrDaFK0A6WqrAhs0cb/Ru5amjqis3SoBqSR1SzgnAJU8RzW0WQSK8zytMUzWMXgHlATnDIpn6IidzX41BBmPw3prQz55BSbySfEpojb0rwwupPJOWb8m1fYirY/ZKWIUtEfnYc2OlNCpGLVbB/4muNDx3oH9GXMfWI5WZX3G5QSwcIQfoSkJcAAADIrwAAUEsBAhQDFAAJAGMAhRYoXgAAAAAkAAAABgAAAAUAKwAAAAAAAAAAAKSBAAAAAGEudHh0VVQNAAdaT0BrWk9Aa1pPQGt1eAsAAQQAAAAABAAAAAABmQcAAgBBRQMIAFBLAQIUAxQACQBjAIUWKF5B+hKQlwAAAMivAAAFACsAAAAAAAAAAACkgYIAAABiLnR4dFVUDQAHWk9Aa1pPQGtaT0BrdXgLAAEEAAAAAAQAAAAAAZkHAAEAQUUDCABQSwUGAAAAAAIAAgC8AAAAdwEAAAAA',
  'base64',
);
