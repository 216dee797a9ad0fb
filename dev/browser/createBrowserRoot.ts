import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import type { ComponentType } from 'react';

import { emulateTouchDragging } from './emulateTouchDragging';
import { emulateWebViewFocus } from './emulateWebViewFocus';
import { ControlPanelPage } from '../control-panel/ControlPanelPage';

const MIN_CONTROL_PANEL_WIDTH = 760;

/** A wide window shows the control panel, which loads this page again in a phone-sized frame. */
export async function createBrowserRoot(): Promise<ComponentType> {
  const isPanelDisabled = new URLSearchParams(location.search).get('panel') === 'off';
  if (!isPanelDisabled && window.innerWidth >= MIN_CONTROL_PANEL_WIDTH) return ControlPanelPage;

  emulateTouchDragging();
  emulateWebViewFocus();
  // Skia reads CanvasKit when it is first imported.
  await LoadSkiaWeb({ locateFile: (fileName) => `/vendor/${fileName}` });
  const { createPreviewApp } = await import('./createPreviewApp');
  return createPreviewApp();
}
