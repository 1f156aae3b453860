declare module '*.onnx' {
  /** Metro's identifier of the asset. */
  const assetId: number;
  export default assetId;
}
