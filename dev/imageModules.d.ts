declare module '*.png' {
  const assetModuleId: number;
  export default assetModuleId;
}
