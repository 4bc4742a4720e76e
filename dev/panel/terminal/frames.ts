const CHUNK_BYTES = 1024;

/** Output as panels read it from SSH, without regard to where a character ends. */
export function chunksOf(output: string): Buffer[] {
  const bytes = Buffer.from(output);
  return Array.from({ length: Math.ceil(bytes.length / CHUNK_BYTES) }, (_none, index) =>
    bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES),
  );
}

const escapes: Record<string, string> = { '\n': '\\n', '\r': '\\r', '\t': '\\t', "'": "\\'", '\\': '\\\\' };

/** What Python's `str` makes of bytes. */
export function pythonLiteral(bytes: Buffer): string {
  const escape = (byte: string) => escapes[byte] ?? `\\x${Buffer.from(byte, 'latin1').toString('hex')}`;
  return `b'${bytes.toString('latin1').replace(/[^ -~]|['\\]/g, escape)}'`;
}

export function parseJson<Message>(frame: string): Message | undefined {
  try {
    return JSON.parse(frame);
  } catch {
    return undefined;
  }
}
