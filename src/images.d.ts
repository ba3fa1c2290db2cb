declare module '*.png' {
  /** The bundler's reference to the asset, which an image view accepts as its source. */
  const source: number;
  export default source;
}
