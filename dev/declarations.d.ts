/** Defined by webpack.config.js from the PORT variable. */
declare const PREVIEW_API_URL: string;

declare module '*.jpg' {
  const url: string;
  export default url;
}
