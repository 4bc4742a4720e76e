const bytesLiteral = /^b(['"])([ -~]*)\1$/;
const highByte = /\\x[89a-f]/;
const namedEscapes: Record<string, string> = { n: '\n', r: '\r', t: '\t' };
const unfinishedCharacter = /(?:[\xc2-\xf4]|[\xe0-\xf4][\x80-\xbf]|[\xf0-\xf4][\x80-\xbf]{2})$/;

const unescapeBytes = (literal: string) =>
  literal.replace(/\\(x[\da-f]{2}|.)/g, (_escape, code: string) =>
    code.length > 1 ? String.fromCharCode(parseInt(code.slice(1), 16)) : (namedEscapes[code] ?? code),
  );

/** aaPanel 6.3 sends a chunk that splits a character as Python prints bytes: `b'\xe4\xbd'`. This decodes them. */
export function createChunkDecoder() {
  let carried = '';

  return function decodeChunk(chunk: string) {
    const literal = bytesLiteral.exec(chunk)?.[2];
    if (literal === undefined || !highByte.test(literal)) return chunk;
    const bytes = carried + unescapeBytes(literal);
    carried = unfinishedCharacter.exec(bytes)?.[0] ?? '';
    const whole = [...bytes.slice(0, bytes.length - carried.length)];
    return new TextDecoder().decode(Uint8Array.from(whole, (byte) => byte.charCodeAt(0)));
  };
}
