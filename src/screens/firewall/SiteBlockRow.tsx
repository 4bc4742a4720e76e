import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { useIsChanging, useStartChange } from '../../hooks/panel/useChanges';
import { useText } from '../../locales/useText';
import { siteOf, type SiteBlock } from '../../panel/firewall/siteBlocks';
import { siteBlockChange } from '../../state/firewall/changes';
import { addressTarget } from '../../state/targets';

export function SiteBlockRow({ block }: { block: SiteBlock }) {
  const t = useText();
  const start = useStartChange();
  const isChanging = useIsChanging(addressTarget(block));
  const words = { address: block.address, site: siteOf(block) };

  return (
    <Row
      wraps
      icon="web-cancel"
      title={block.address}
      maxTitleScale={1.5}
      busy={isChanging}
      detail={t('firewall.onlySite', words)}
      controls={
        <Button
          variant="text"
          label={t('firewall.unblock.action')}
          spokenLabel={t('firewall.unblock.onSite.title', words)}
          writes
          disabled={isChanging}
          onPress={() => void start(siteBlockChange(block, false))}
        />
      }
    />
  );
}
