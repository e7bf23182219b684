/** The library's documented slim build. It has the full build's API, without the code pages and legacy formats. */
declare module 'xlsx/dist/xlsx.mini.min' {
  export * from 'xlsx';
}
