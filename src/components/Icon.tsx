import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';

import { usePalette } from '../styles/theme';
import type { Tone } from '../styles/tokens';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;
export type IconTone = Tone | 'icon' | 'text' | 'disabled' | 'onToast';

interface Props {
  name: IconName;
  size?: number;
  tone?: IconTone;
}

export const Icon = memo(function Icon({ name, size = 24, tone = 'icon' }: Props) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
});

/** Paper's own icons are unnamed images to a screen reader; these are hidden from it. */
export const paperSettings = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }) => (
    <MaterialCommunityIcons aria-hidden name={name as IconName} size={size} color={color} />
  ),
};
