import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsDarkTheme } from '@/theme';

export function PlatformRoot({ children }: PropsWithChildren): ReactNode {
  const { language } = useTranslation().i18n;
  const isDark = useIsDarkTheme();
  useEffect(() => {
    document.documentElement.lang = language;
    document.documentElement.style.colorScheme = isDark ? 'dark' : 'light';
  }, [language, isDark]);
  return children;
}

export function SheetHost({ children }: PropsWithChildren): ReactNode {
  return children;
}
