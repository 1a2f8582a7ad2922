// Metro resolves an imported asset to an opaque reference that Expo modules accept as a source.
declare module '*.otf' {
  const asset: number;
  export default asset;
}
