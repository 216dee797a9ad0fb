import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type ParamListBase,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useMemo, useState } from 'react';

import { useSettings } from '@/hooks/CoreDataProvider';
import { useActiveAppearance } from '@/hooks/useActiveAppearance';
import { useServices } from '@/services/ServicesContext';
import { COLOR_THEMES } from '@/theme/colorThemes';
import { SheetProvider } from '@/ui/SheetProvider';
import { useTheme } from '@/ui/ThemeContext';

import { AfterFirstFrame } from './AfterFirstFrame';
import { AppNavigationProvider } from './AppNavigationProvider';
import { FEATURE_HOSTS } from './features';
import { RootNavigator } from './RootNavigator';
import { ThemeProvider } from './ThemeProvider';
import { ToastHost } from './ToastHost';

function NavigationRoot(): ReactElement {
  const { appLifecycle } = useServices();
  const { colorScheme, palette } = useTheme();
  const navigationRef = useNavigationContainerRef<ParamListBase>();
  const [isReady, setIsReady] = useState(false);
  const [isRootScreenOpen, setIsRootScreenOpen] = useState(false);

  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: palette.background } };
  }, [colorScheme, palette]);

  return (
    <AppNavigationProvider navigationRef={navigationRef}>
      <NavigationContainer
        ref={navigationRef}
        theme={navigationTheme}
        onReady={() => setIsReady(true)}
        onStateChange={(state) => setIsRootScreenOpen(state !== undefined && state.index > 0)}
      >
        <SheetProvider
          renderOverlay={(isSheetOpen) => (
            <ToastHost isSheetOpen={isSheetOpen} isRootScreenOpen={isRootScreenOpen} />
          )}
        >
          <RootNavigator />
          {isReady && (
            <AfterFirstFrame onFirstFrame={() => appLifecycle.hideSplashScreen()}>
              {FEATURE_HOSTS.map((Host, index) => (
                <Host key={index} />
              ))}
            </AfterFirstFrame>
          )}
        </SheetProvider>
      </NavigationContainer>
    </AppNavigationProvider>
  );
}

/** Renders every minute, because Plus can expire. `children` keep their identity, so they do not. */
function SettingsThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { fontId, colorSchemePreference } = useSettings();
  const { palettes } = COLOR_THEMES[useActiveAppearance().colorThemeId];
  return (
    <ThemeProvider
      palettes={palettes}
      fontId={fontId}
      colorSchemePreference={colorSchemePreference}
    >
      {children}
    </ThemeProvider>
  );
}

export function RootLayout(): ReactElement {
  return (
    <SettingsThemeProvider>
      <NavigationRoot />
    </SettingsThemeProvider>
  );
}
