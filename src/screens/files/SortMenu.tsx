import { OverflowMenu, type MenuAction } from '../../components/OverflowMenu';
import { useText } from '../../locales/useText';
import { sortFields, type Order } from '../../panel/files/sorting';

const icons = { name: 'alphabetical-variant', sizeBytes: 'harddisk', modifiedAt: 'clock-outline' } as const;

/** Choosing the current field again turns the order round. Sizes and dates start with the greatest. */
export function SortMenu({ order, onChange }: { order: Order; onChange: (order: Order) => void }) {
  const t = useText();

  const actions = sortFields.map((by): MenuAction => {
    const field = t(`files.sort.${by}`);
    if (by !== order.by)
      return { label: field, icon: icons[by], onPress: () => onChange({ by, isDescending: by !== 'name' }) };
    return {
      label: t(order.isDescending ? 'files.sort.descending' : 'files.sort.ascending', { field }),
      icon: order.isDescending ? 'arrow-down' : 'arrow-up',
      onPress: () => onChange({ by, isDescending: !order.isDescending }),
    };
  });

  return <OverflowMenu button={{ icon: 'sort', label: t('files.sort.label') }} actions={actions} />;
}
