import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {useColorScheme} from 'react-native';
import {createI18n} from '@app/i18n/createI18n';
import {useDisplayStore} from '@app/store/display.store';
import {darkTheme, lightTheme, ThemeContext} from '@app/theme';
import {useDependencies} from './DependenciesContext';

/** Provides the theme and the language that the user chose, or else the device's. */
export function DisplayProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const {device} = useDependencies();
  const systemMode = useColorScheme();
  const mode = useDisplayStore(({theme}) =>
    theme === 'system' ? systemMode : theme,
  );
  const chosenLanguage = useDisplayStore(({language}) => language);
  const language =
    chosenLanguage === 'system' ? device.getLanguage() : chosenLanguage;
  const [i18n] = useState(() => createI18n(language));

  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={mode === 'dark' ? darkTheme : lightTheme}>
        {children}
      </ThemeContext>
    </I18nextProvider>
  );
}
