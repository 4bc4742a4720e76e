import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../styles/layout';
import { usePalette } from '../styles/theme';
import { space } from '../styles/tokens';
import { Icon, type IconName, type IconTone } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useDisabled, usePress, type Action, type Availability } from './writable';

export interface RowProps extends Availability, Action {
  title: string;
  icon?: IconName;
  iconTone?: IconTone;
  /** The facts under the title. A string is drawn as a muted caption. */
  detail?: ReactNode;
  /** At the end of the pressable part, such as a badge. */
  badge?: ReactNode;
  /** Ends the title's line instead, which leaves long facts their whole width. */
  titleBadge?: ReactNode;
  /** Controls of their own, such as a menu. A pressable row without any gets a chevron. */
  controls?: ReactNode;
  onLongPress?: () => void;
  destructive?: boolean;
  selected?: boolean;
  /** A change to what it shows is running. */
  busy?: boolean;
  /** Lets a title that is a sentence wrap; a name is cut in the middle. */
  wraps?: boolean;
  /** Limits large text for a title that would mislead if it were broken, such as an IP address. */
  maxTitleScale?: number;
}

export function Row(props: RowProps) {
  const { title, icon, iconTone, detail, badge, controls, onPress, onLongPress, destructive, selected } =
    props;
  const palette = usePalette();
  const disabled = useDisabled(props);
  const press = usePress();
  const tone = disabled ? 'disabled' : destructive ? 'bad' : undefined;
  const hasControls = controls !== undefined;
  const mainStyle = [styles.main, !!controls && styles.beforeControls];
  // Beside a long name, the badge would break it in mid-word.
  const badgeWraps = props.wraps && !!props.titleBadge;

  const content = (
    <>
      {props.busy ? <Spinner /> : icon && <Icon name={icon} tone={tone ?? iconTone} />}
      <View style={layout.fill}>
        <View style={badgeWraps ? layout.spread : layout.row}>
          <Text
            variant="title"
            tone={tone}
            oneLine={!props.wraps}
            maxFontSizeMultiplier={props.maxTitleScale}
            style={badgeWraps ? layout.shrink : layout.fill}
          >
            {title}
          </Text>
          {props.titleBadge}
        </View>
        {typeof detail === 'string'
          ? detail !== '' && (
              <Text variant="caption" tone="muted" numberOfLines={props.wraps ? undefined : 2}>
                {detail}
              </Text>
            )
          : detail}
      </View>
      {badge}
      {onPress && !hasControls && !destructive && <Icon name="chevron-right" tone="muted" />}
    </>
  );

  return (
    <View style={[styles.row, selected && { backgroundColor: palette.tint.accent }]}>
      {onPress ? (
        <Touchable
          aria-busy={props.busy}
          disabled={disabled}
          onPress={() => press(props)}
          onLongPress={onLongPress}
          style={mainStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible aria-busy={props.busy} style={mainStyle}>
          {content}
        </View>
      )}
      {controls ? <View style={styles.controls}>{controls}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  beforeControls: { paddingRight: 0 },
  controls: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
});
