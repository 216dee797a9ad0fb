import { Asset } from 'expo-asset';

import { fitWithinDimension } from '@/domain/imageSize';

import type { FakeDeviceServices } from '../fakes/createFakeDeviceServices';
import type { FakeImageProcessor } from '../fakes/FakeImageProcessor';
import { SHARE_PAGE_PORT } from '../sharePagePort';
import { chooseFiles, downloadFile } from './browserFiles';

const resizeImage: FakeImageProcessor['resizeImage'] = async (bytes, maxDimension) => {
  const bitmap = await createImageBitmap(new Blob([bytes.slice()]));
  const { width, height } = fitWithinDimension(
    { width: bitmap.width, height: bitmap.height },
    maxDimension,
  );
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: 'image/png' });
  return { bytes: new Uint8Array(await blob.arrayBuffer()), extension: 'png', width, height };
};

async function loadBundledAsset(moduleId: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(moduleId).uri);
  return new Uint8Array(await response.arrayBuffer());
}

/** Gives the fakes the browser's locale, file dialog, downloads, clipboard and canvas. */
export function connectBrowserApis(services: FakeDeviceServices): void {
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  const copyText = (text: string): void =>
    void navigator.clipboard.writeText(text).catch(console.warn);

  services.configuration.sharePageBaseUrl = `http://${location.hostname}:${SHARE_PAGE_PORT}`;
  services.deviceSettings.locale = locale;
  services.deviceSettings.regionCode = new Intl.Locale(locale).region ?? null;
  services.deviceSettings.doubleTapTimeoutMs = 300;
  services.deviceSettings.onSetWindowColor = (color) =>
    document.body.style.setProperty('--window-color', color);
  services.fileStorage.loadBundledAsset = loadBundledAsset;
  services.filePicker.chooseFile = async () => (await chooseFiles())[0] ?? null;
  services.imagePicker.chooseFiles = () => chooseFiles({ accept: 'image/*', multiple: true });
  services.imageProcessor.resizeImage = resizeImage;
  services.clipboard.onWriteText = copyText;
  services.share.onSendText = copyText;
  services.share.onSendFile = ({ fileName, content }) => {
    // The fake printer writes HTML in place of a PDF.
    const isPrintedHtml = fileName.endsWith('.pdf') && content[0] === '<'.charCodeAt(0);
    downloadFile(isPrintedHtml ? `${fileName}.html` : fileName, content);
  };
  services.pdfViewer.onShowPdf = (content) =>
    window.open(URL.createObjectURL(new Blob([content.slice()], { type: 'application/pdf' })));
  services.linking.onOpenUrl = (url) => window.open(url, '_blank', 'noopener');
  services.diagnostics.onReportError = console.warn;

  document.addEventListener('visibilitychange', () => {
    services.appLifecycle.setState(document.hidden ? 'background' : 'foreground');
  });
}
