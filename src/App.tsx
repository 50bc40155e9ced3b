import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from '@/components/feedback/CrashBoundary';
import { BlankPage } from '@/components/feedback/FullPageMessage';
import { UiProvider } from '@/components/ui/UiProvider';
import { createTranslator } from '@/locales';
import { SessionGate } from '@/navigation/SessionGate';
import { PlatformRoot } from '@/platform/PlatformRoot';
import { createServices } from '@/providers/createServices';
import type { AppDependencies } from '@/providers/dependencies';
import { ServicesContext, type Services } from '@/providers/servicesContext';
import { useIsWideLayout } from '@/theme';

export function App({ dependencies }: { dependencies: AppDependencies }): ReactElement {
  const [translator] = useState(createTranslator);
  const isWide = useIsWideLayout();
  const [services, setServices] = useState<Services | null>(null);
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
  });

  useEffect(() => {
    void createServices(dependencies).then((created) => {
      const applyLanguage = (): void => {
        const { language } = created.sessionStore.getState();
        if (language && language !== translator.language) void translator.changeLanguage(language);
      };
      applyLanguage();
      created.sessionStore.subscribe(applyLanguage);
      setServices(created);
    });
  }, [dependencies, translator]);

  if (!services || !(areFontsLoaded || fontError)) return <BlankPage />;
  return (
    <I18nextProvider i18n={translator}>
      <ServicesContext value={services}>
        <SafeAreaProvider>
          <PlatformRoot>
            <UiProvider>
              <StatusBar style={isWide ? 'auto' : 'light'} />
              <CrashBoundary>
                <SessionGate />
              </CrashBoundary>
            </UiProvider>
          </PlatformRoot>
        </SafeAreaProvider>
      </ServicesContext>
    </I18nextProvider>
  );
}
