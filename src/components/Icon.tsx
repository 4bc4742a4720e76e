import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { usePalette } from '../styles/theme';
import type { Tone } from '../styles/tokens';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;
export type IconTone = Tone | 'icon' | 'text' | 'disabled' | 'onToast';

interface Props {
  name: IconName;
  size?: number;
  tone?: IconTone;
}

export function Icon({ name, size = 24, tone = 'icon' }: Props) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
