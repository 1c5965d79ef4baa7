/** Those of a bundle's sources, given from the project's root, that must never ship. */
export const strayFiles = (sources: readonly string[]): string[] =>
  sources.filter((source) => /^\/?(dev|tests|bench|scripts)\//.test(source));
