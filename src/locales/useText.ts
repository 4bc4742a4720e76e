import { useTranslation } from 'react-i18next';

import { i18n, t } from '.';

export function useText() {
  useTranslation(undefined, { i18n });
  return t;
}
