import { Row } from '../../components/Row';
import { useText } from '../../locales/useText';
import { parentOf } from '../../panel/files/paths';

export function ParentRow({ path, onOpen }: { path: string; onOpen: (path: string) => void }) {
  const t = useText();
  if (path === '/') return null;
  return (
    <Row
      icon="arrow-up-left"
      title={t('files.parent')}
      controls={null}
      onPress={() => onOpen(parentOf(path))}
    />
  );
}
