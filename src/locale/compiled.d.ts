// `lingui compile` writes these from the catalogs, whenever Metro or Jest starts.
declare module '*/compiled/ar' {
  export const messages: import('@lingui/core').Messages;
}
declare module '*/compiled/en' {
  export const messages: import('@lingui/core').Messages;
}
