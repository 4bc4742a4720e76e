import { en, registerTranslation, zh } from 'react-native-paper-dates';

import { i18n } from '../../locales';

registerTranslation('en', en);
registerTranslation('zh', zh);

/** The `locale` of a date or time picker. */
export const pickerLocale = () => i18n.language;
