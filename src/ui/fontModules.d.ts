declare module '*.otf' {
  const assetModuleId: number;
  export default assetModuleId;
}
