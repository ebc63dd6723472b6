declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}

declare module '*.jsondata' {
  const assetId: number;
  export default assetId;
}
