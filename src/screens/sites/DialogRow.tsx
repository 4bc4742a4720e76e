import type { ComponentType } from 'react';

import { Row, type RowProps } from '../../components/Row';
import { useToggle } from '../../components/useToggle';
import type { SiteDialogProps } from './siteDialog';

interface Props extends RowProps, Pick<SiteDialogProps, 'site'> {
  dialog: ComponentType<SiteDialogProps>;
}

/** A setting of a site that opens in a dialog. */
export function DialogRow({ site, dialog: Dialog, ...row }: Props) {
  const open = useToggle();
  return (
    <>
      <Row {...row} onPress={open.turnOn} />
      {open.isOn && <Dialog site={site} onDismiss={open.turnOff} />}
    </>
  );
}
