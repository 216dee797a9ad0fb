export { PicturePickerSheet } from './PicturePickerSheet';
export { PictureRecoveryHost } from './PictureRecoveryHost';
export { PictureScreen } from './PictureScreen';
export { Thumbnail } from './Thumbnail';
export { useAssetWithFile } from './useAssetWithFile';
export { usePickerStatusHandler } from './usePickerStatusHandler';

declare module '@/ui/navigation/routes' {
  interface RouteParams {
    Picture: { assetId: string };
  }
}
