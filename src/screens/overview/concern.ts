import type { ReactNode } from 'react';

import type { RowProps } from '../../components/Row';
import type { Dismissible } from '../../hooks/overview/useConcerns';

/** A row of "Needs attention". */
export interface Concern
  extends Dismissible, Pick<RowProps, 'icon' | 'iconTone' | 'title' | 'detail' | 'onPress'> {
  /** A button that mends it on the spot. */
  remedy?: ReactNode;
}
