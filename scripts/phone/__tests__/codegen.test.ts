import type { ModuleSources } from '../codegen';

import { findModuleErrors } from '../codegen';

const SOURCES: ModuleSources = {
  javaSpec: 'public abstract double getTime();',
  kotlinModule: 'override fun getTime(): Double',
  objcModule:
    '<ClockSpec> @implementation ClockModule - (NSNumber *)getTime ClockJSI',
  objcProviders: '@"MonotonicClock": @"ClockModule",',
  objcSpec:
    '@protocol ClockSpec\n- (NSNumber *)getTime;\n@end\nclass JSI_EXPORT ClockJSI',
};

it('accepts modules that implement the generated declarations', () => {
  expect(findModuleErrors(SOURCES)).toEqual([]);
});

it('reports a method that the Kotlin module does not override', () => {
  const javaSpec = 'public abstract double getUptime();';

  expect(findModuleErrors({ ...SOURCES, javaSpec })).toEqual([
    'The Kotlin module lacks "override fun getUptime("',
  ]);
});

it('reports an Objective-C method with another return type', () => {
  const objcModule = SOURCES.objcModule.replace('NSNumber *', 'double');

  expect(findModuleErrors({ ...SOURCES, objcModule })).toEqual([
    'The Objective-C++ module lacks "- (NSNumber *)getTime"',
  ]);
});

it('reports a provider class without an implementation', () => {
  const objcProviders = '@"MonotonicClock": @"OtherModule",';

  expect(findModuleErrors({ ...SOURCES, objcProviders })).toEqual([
    'The Objective-C++ module lacks "@implementation OtherModule"',
  ]);
});

it('throws when the module has no provider', () => {
  expect(() => findModuleErrors({ ...SOURCES, objcProviders: '' })).toThrow(
    'The generated code has no match',
  );
});
