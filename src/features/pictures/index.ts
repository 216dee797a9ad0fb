export { PicturePickerSheet } from './PicturePickerSheet';
export { PictureScreen } from './PictureScreen';

declare module '@/ui/navigation/routes' {
  interface RouteParams {
    Picture: { assetId: string };
  }
}
