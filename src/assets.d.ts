declare module '*.svg' {
  /** The id of the file in Metro's asset registry. */
  const assetId: number;
  export default assetId;
}
