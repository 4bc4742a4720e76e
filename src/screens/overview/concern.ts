import type { RowProps } from '../../components/Row';
import type { Dismissible } from '../../hooks/overview/useConcerns';

/** A row of "Needs attention". */
export type Concern = Dismissible & Pick<RowProps, 'icon' | 'iconTone' | 'title' | 'detail' | 'onPress'>;
