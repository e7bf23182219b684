import type { NativeLibrary } from './autolinking';

import { existsSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';

import { readTextFile } from './project';

/** The text of each XML file. */
export interface AndroidConfiguration {
  extractionRules: string;
  libraryManifests: string[];
  mainManifest: string;
  releaseManifest: string;
}

/** An element that the manifest merger deletes when `node` is `remove`. */
interface Declaration {
  name: string;
  node?: string;
}

interface Manifest {
  application?: {
    allowBackup?: string;
    dataExtractionRules?: string;
    service?: Declaration[];
  };
  'uses-permission'?: Declaration[];
}

type ExtractionRules = Record<
  string,
  { exclude?: { domain: string; path: string }[] } | undefined
>;

const EXPECTED_PERMISSIONS = [
  'android.permission.CAMERA',
  'android.permission.VIBRATE',
];
const METRICS_SERVICE =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';
const BACKUP_SECTIONS = ['cloud-backup', 'device-transfer'];
const BACKUP_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const parser = new XMLParser({
  attributeNamePrefix: '',
  ignoreAttributes: false,
  isArray: (tagName) =>
    ['exclude', 'service', 'uses-permission'].includes(tagName),
  removeNSPrefix: true,
});

export function readAndroidConfiguration(
  libraries: NativeLibrary[],
): AndroidConfiguration {
  const libraryManifestPaths = libraries
    .flatMap(({ androidDirectory }) => androidDirectory ?? [])
    .map((directory) => `${directory}/src/main/AndroidManifest.xml`);
  return {
    extractionRules: readTextFile(
      'android/app/src/main/res/xml/data_extraction_rules.xml',
    ),
    libraryManifests: libraryManifestPaths.filter(existsSync).map(readTextFile),
    mainManifest: readTextFile('android/app/src/main/AndroidManifest.xml'),
    releaseManifest: readTextFile(
      'android/app/src/release/AndroidManifest.xml',
    ),
  };
}

function parseManifest(xml: string): Manifest {
  return parser.parse(xml, true).manifest;
}

/** `manifests` must be in ascending merge priority. */
function findPermissionErrors(manifests: Manifest[]): string[] {
  const permissions = new Set<string>();
  for (const { name, node } of manifests.flatMap(
    (manifest) => manifest['uses-permission'] ?? [],
  )) {
    if (node === 'remove') {
      permissions.delete(name);
    } else {
      permissions.add(name);
    }
  }
  const extraNames = [...permissions].filter(
    (name) => !EXPECTED_PERMISSIONS.includes(name),
  );
  const missingNames = EXPECTED_PERMISSIONS.filter(
    (name) => !permissions.has(name),
  );
  return [
    ...extraNames.map((name) => `The release build requests ${name}`),
    ...missingNames.map((name) => `The release build lacks ${name}`),
  ];
}

function findExtractionRuleErrors(xml: string): string[] {
  const rules: ExtractionRules = parser.parse(xml, true)[
    'data-extraction-rules'
  ];
  return BACKUP_SECTIONS.flatMap((section) => {
    const exclusions = rules[section]?.exclude ?? [];
    const excludedDomains = exclusions
      .filter(({ path }) => path === '.')
      .map(({ domain }) => domain);
    return BACKUP_DOMAINS.filter(
      (domain) => !excludedDomains.includes(domain),
    ).map((domain) => `${section} does not exclude the domain ${domain}`);
  });
}

export function findAndroidPrivacyErrors(
  configuration: AndroidConfiguration,
): string[] {
  const main = parseManifest(configuration.mainManifest);
  const release = parseManifest(configuration.releaseManifest);
  const errors = [
    ...findPermissionErrors([
      ...configuration.libraryManifests.map(parseManifest),
      main,
      release,
    ]),
    ...findExtractionRuleErrors(configuration.extractionRules),
  ];
  if (main.application?.allowBackup !== 'false') {
    errors.push('android:allowBackup is not "false"');
  }
  if (main.application?.dataExtractionRules !== '@xml/data_extraction_rules') {
    errors.push(
      'android:dataExtractionRules is not "@xml/data_extraction_rules"',
    );
  }
  const metricsService = release.application?.service?.find(
    ({ name }) => name === METRICS_SERVICE,
  );
  if (metricsService?.node !== 'remove') {
    errors.push(`The release manifest does not remove ${METRICS_SERVICE}`);
  }
  return errors;
}
