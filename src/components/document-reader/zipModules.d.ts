declare module '*.zip' {
  const assetModuleId: number;
  export default assetModuleId;
}
