const MAX_BUNDLE_BYTES = 10_000_000
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|scripts)\//

/** `sources` are the entries of Expo's source map: paths from the project root, such as /App.js. */
export function listBundleProblems({ sources, sizeBytes }) {
  return [
    !sources.includes('/App.js') &&
      'The source map does not list /App.js, so its paths cannot be checked',
    ...sources
      .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
      .map((source) => `The bundle contains ${source}`),
    sizeBytes > MAX_BUNDLE_BYTES &&
      `The bundle has ${sizeBytes} bytes, over the limit of ${MAX_BUNDLE_BYTES}`,
  ].filter(Boolean)
}
