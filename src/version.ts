/** Must equal the version in package.json, which is not imported to keep it out of the bundle. */
export const APP_VERSION = '1.0.0';
