import type { Site } from '../../panel/sites/sites';

export interface SiteDialogProps {
  site: Site;
  onDismiss: () => void;
}
