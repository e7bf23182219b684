import type { LaunchOptions, SeedName } from './types';

const SEED_NAMES: SeedName[] = ['demo', 'empty', 'personal'];

const seedParameter = new URLSearchParams(location.search).get('seed');

export const seedName =
  SEED_NAMES.find((name) => name === seedParameter) ?? 'demo';

/** Each seed is a separate device, with its own database and state. */
export const storageKey = `clockface:${seedName}`;

export const launchOptions: LaunchOptions = window.previewLaunchOptions ?? {};
