/** Must equal the version in package.json, which is not imported to keep it out of the bundle. */
export const APP_VERSION = '0.1.0';
