import { t } from '../locales';

export const errorMessage = (error: unknown) =>
  error instanceof Error && error.message ? error.message : t('errors.failed');
