import type { Platform } from '../project';

import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findWorkletErrors } from '../findWorkletErrors';

const PLAIN_HELPER = 'export function getValue() { return 1; }';
const WORKLET_HELPER = "export function getValue() { 'worklet'; return 1; }";
const CALLER = "export function readValue() { 'worklet'; return getValue(); }";
const IMPORTING_CALLER = `import { getValue } from './helper'; ${CALLER}`;
const CALL_ERROR = expect.stringContaining(
  'calls getValue, which is not a worklet',
);

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'clockface-worklets-'));
});

afterEach(() => {
  rmSync(directory, { recursive: true });
});

function writeModule(fileName: string, source: string): string {
  const filePath = path.join(directory, fileName);
  writeFileSync(filePath, source);
  return filePath;
}

function findErrors(source: string, platform: Platform = 'ios'): string[] {
  return findWorkletErrors(writeModule('main.ts', source), platform);
}

it('accepts a call of a worklet that is declared above', () => {
  expect(findErrors(WORKLET_HELPER + CALLER)).toEqual([]);
});

it('reports a call of a worklet that is declared below', () => {
  expect(findErrors(CALLER + WORKLET_HELPER)).toEqual([
    expect.stringContaining('captures getValue before its declaration'),
  ]);
});

it('reports a call of a plain function', () => {
  expect(findErrors(PLAIN_HELPER + CALLER)).toEqual([CALL_ERROR]);
});

it('reports a plain function that is passed as a callback', () => {
  const caller =
    "export function readValues() { 'worklet'; return [1].map(getValue); }";

  expect(findErrors(PLAIN_HELPER + caller)).toEqual([CALL_ERROR]);
});

it('reports a call of a plain function in an implicit worklet', () => {
  const caller = `import { useAnimatedStyle } from 'react-native-reanimated';
    export const useStyle = () => useAnimatedStyle(() => ({ opacity: getValue() }));`;

  expect(findErrors(PLAIN_HELPER + caller)).toEqual([CALL_ERROR]);
});

it('accepts a plain function that is passed to scheduleOnRN', () => {
  const caller = `import { scheduleOnRN } from 'react-native-worklets';
    export function requestValue() { 'worklet'; scheduleOnRN(getValue); }`;

  expect(findErrors(PLAIN_HELPER + caller)).toEqual([]);
});

it('accepts a call of an imported worklet', () => {
  writeModule('helper.ts', WORKLET_HELPER);

  expect(findErrors(IMPORTING_CALLER)).toEqual([]);
});

it('resolves an import to the file of the platform', () => {
  writeModule('helper.ts', WORKLET_HELPER);
  writeModule('helper.android.ts', PLAIN_HELPER);

  expect(findErrors(IMPORTING_CALLER, 'android')).toEqual([CALL_ERROR]);
});
