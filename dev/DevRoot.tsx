import { type ComponentType, lazy, type ReactElement, Suspense } from 'react';
import { Platform } from 'react-native';

import { SplashPreview } from './SplashPreview';

async function loadRoot(): Promise<ComponentType> {
  if (Platform.OS === 'web') {
    const { createBrowserRoot } = await import('./browser/createBrowserRoot');
    return createBrowserRoot();
  } else {
    // The `else` lets Metro drop this import from the browser bundle.
    const { createPhoneApp } = await import('./createPhoneApp');
    return createPhoneApp();
  }
}

const Root = lazy(async () => ({ default: await loadRoot() }));

export function DevRoot(): ReactElement {
  return (
    <Suspense fallback={<SplashPreview />}>
      <Root />
    </Suspense>
  );
}
