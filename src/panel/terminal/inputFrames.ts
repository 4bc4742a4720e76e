const controlLookalike = /\{"host":"|"resize":1|resize_pty|new_bt_terminal/;
/** Panels look for control messages only in frames of over 10 characters. */
const shortPieces = /.{1,10}/gsu;
/** A panel hands each frame to SSH in one write, and drops what that write leaves over. */
const longPieces = /.{1,1000}/gsu;

/** Cuts keys into frames that all reach the shell. Most input stays whole, since a second packet can cost a round trip. */
export function inputFrames(keys: string): string[] {
  const pieces = keys.match(controlLookalike.test(keys) ? shortPieces : longPieces) ?? [];
  return pieces.flatMap((piece) => (piece === '{}' ? ['{', '}'] : piece));
}
