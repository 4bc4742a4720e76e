import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';

import { i18n } from '../../locales';
import { themes } from '../../styles/theme';
import { useSetting } from './useSettings';

export function useChosenTheme() {
  const choice = useSetting('theme');
  const phoneScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return themes[choice === 'system' ? phoneScheme : choice];
}

export function useChosenLanguage() {
  const choice = useSetting('language');
  const phoneLanguage = useLocales()
    .map(({ languageCode }) => languageCode)
    .find((code) => code === 'en' || code === 'zh');
  const language = choice === 'system' ? (phoneLanguage ?? 'en') : choice;
  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [language]);
}
