import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { useServer } from '../../hooks/panel/useServer';
import { useFromSnapshot } from '../../hooks/servers/useServers';
import { layout } from '../../styles/layout';
import { useServerNavigation } from '../routes';

/** Switches between a server's disks, if it has several. */
export function DiskChips({ mount }: { mount: string }) {
  const navigation = useServerNavigation();
  const disks = useFromSnapshot(useServer().id, (snapshot) => snapshot.disks) ?? [];
  if (disks.length < 2) return null;

  return (
    <View role="radiogroup" style={[layout.wrap, layout.aboveContent]}>
      {disks.map(({ path }) => (
        <Chip
          key={path}
          role="radio"
          label={path}
          selected={path === mount}
          onPress={() => path !== mount && navigation.replace('DiskUsage', { disk: path })}
        />
      ))}
    </View>
  );
}
