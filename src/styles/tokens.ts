import type { TextStyle } from 'react-native';

const dark = {
  background: '#121212',
  card: '#2F2F2F',
  /** Behind code and values inside a card. */
  well: '#121212',
  line: '#474747',
  outline: '#8E9299',
  text: '#FAFAFA',
  muted: '#BABEC6',
  disabled: '#7C7F86',
  fill: '#FF7500',
  onFill: '#0A0A0A',
  icon: '#FF7500',
  accent: '#FF7500',
  good: '#5BD08A',
  warning: '#FFD24D',
  bad: '#FF8080',
  onBad: '#0A0A0A',
  second: '#6CB6FF',
  toast: '#3A3A3A',
  onToast: '#FAFAFA',
  toastAction: '#FF9A45',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  tint: {
    accent: '#3B2614',
    good: '#1E3528',
    warning: '#3A3218',
    bad: '#402222',
    second: '#1C2E42',
    muted: '#3D3E40',
  },
};

export type Palette = typeof dark;
export type Tone = keyof Palette['tint'];

const light: Palette = {
  ...dark,
  background: '#F6F5F4',
  card: '#FFFFFF',
  well: '#F0EEEC',
  line: '#E2E0DD',
  outline: '#7B7E85',
  text: '#0A0A0A',
  muted: '#5C5F66',
  disabled: '#9A9CA1',
  icon: '#D95F00',
  accent: '#B34700',
  good: '#1B7A43',
  warning: '#826300',
  bad: '#C0252B',
  onBad: '#FFFFFF',
  second: '#1F66B8',
  backdrop: 'rgba(0, 0, 0, 0.45)',
  tint: {
    accent: '#FFEBDB',
    good: '#E4F3EA',
    warning: '#FAF1D2',
    bad: '#FBE8E8',
    second: '#E5EFFA',
    muted: '#E9E9EA',
  },
};

export const palettes = { dark, light };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { field: 10, card: 16, pill: 999 };
export const TOUCH_TARGET = 44;
/** On a tablet, forms and toasts stop growing here. */
export const READABLE_WIDTH = 640;
export const monoFont = { regular: 'SpaceMono', bold: 'SpaceMonoBold' };
/** Any spacing stops Space Mono from joining "fi" and "fl" into one cell. */
export const monoText: TextStyle = { fontFamily: monoFont.regular, letterSpacing: -0.5 };
