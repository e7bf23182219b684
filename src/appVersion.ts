/** A test keeps this equal to `version` in package.json, which Metro could only bundle whole. */
export const APP_VERSION = '1.0.0';
