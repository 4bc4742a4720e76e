import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { RetryNotice } from '../../components/RetryNotice';
import { useToggle } from '../../components/useToggle';
import { usePicture } from '../../hooks/files/usePicture';
import { useText } from '../../locales/useText';
import type { FileEntry } from '../../panel/files/entries';
import { shown } from '../../panel/files/names';
import { usePalette } from '../../styles/theme';
import { radius } from '../../styles/tokens';
import { errorMessage } from '../../utils/errorMessage';
import { formatBytes } from '../../utils/sizes';

/** A larger one waits for a tap, since the link may be slow or metered. */
const SHOWN_AT_ONCE_BYTES = 2 * 1024 * 1024;

export function PicturePreview({ entry: { name, path, sizeBytes } }: { entry: FileEntry }) {
  const t = useText();
  const palette = usePalette();
  const undrawable = useToggle();
  const { uri, error, isLoading, load } = usePicture(path, sizeBytes <= SHOWN_AT_ONCE_BYTES);
  const label = t('files.details.picture', { name: shown(name) });

  if (undrawable.isOn) return <Notice text={t('files.details.noPicture')} />;
  if (error) {
    return <RetryNotice tone="bad" text={errorMessage(error)} onRetry={load} />;
  }
  return (
    <View style={[styles.frame, { backgroundColor: palette.tint.muted }]}>
      {uri ? (
        <Image
          source={{ uri }}
          accessible
          aria-label={label}
          resizeMode="contain"
          resizeMethod="resize"
          onError={undrawable.turnOn}
          style={StyleSheet.absoluteFill}
        />
      ) : isLoading ? (
        <ActivityIndicator aria-label={label} color={palette.icon} />
      ) : (
        <Button
          icon="image-outline"
          label={t('files.details.showPicture', { size: formatBytes(sizeBytes) })}
          onPress={load}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 200,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    overflow: 'hidden',
  },
});
