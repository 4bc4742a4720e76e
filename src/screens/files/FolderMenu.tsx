import { OverflowMenu } from '../../components/OverflowMenu';
import { binQuery } from '../../state/files/queries';
import { useFetchAhead } from '../../hooks/panel/useFetchAhead';
import { useText } from '../../locales/useText';
import { useOpenTerminal, useServerNavigation } from '../routes';

interface Props {
  path: string;
  onRefresh: () => void;
  onGoTo: () => void;
  /** Left out where there is nothing to select. */
  onSelect?: () => void;
}

export function FolderMenu({ path, onRefresh, onGoTo, onSelect }: Props) {
  const t = useText();
  const navigation = useServerNavigation();
  const openTerminal = useOpenTerminal();
  const fetchAhead = useFetchAhead();
  const openBin = () => fetchAhead.thenOpen([binQuery()], () => navigation.navigate('RecycleBin'));

  return (
    <OverflowMenu
      actions={[
        { label: t('common.refresh'), icon: 'refresh', showsProgress: true, onPress: onRefresh },
        { label: t('files.goTo.title'), icon: 'folder-search-outline', onPress: onGoTo },
        onSelect && {
          label: t('files.select.action'),
          icon: 'checkbox-multiple-marked-outline',
          onPress: onSelect,
        },
        { label: t('files.openTerminal'), icon: 'console', onPress: () => openTerminal(path) },
        { label: t('files.bin.title'), icon: 'delete-restore', needsHelper: true, onPress: openBin },
      ]}
    />
  );
}
