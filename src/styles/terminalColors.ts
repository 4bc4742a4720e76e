import { palettes } from './tokens';

const { text, muted, fill, onFill, good, warning, bad, second, card, outline } = palettes.dark;

/** Dark under both themes, since programs choose their colours for a dark ground. */
export const terminalColors = {
  background: '#0A0A0A',
  foreground: text,
  cursor: fill,
  cursorAccent: onFill,
  selectionBackground: `${fill}66`,
  selectionInactiveBackground: `${fill}66`,
  black: card,
  red: bad,
  green: good,
  yellow: warning,
  blue: second,
  magenta: '#D9A0FF',
  cyan: '#5CD6D6',
  white: muted,
  brightBlack: outline,
  brightRed: '#FFA3A3',
  brightGreen: '#8BE6AE',
  brightYellow: '#FFE38A',
  brightBlue: '#8FC8FF',
  brightMagenta: '#E8C4FF',
  brightCyan: '#94EBEB',
  brightWhite: text,
};
