export * from './ScreenLayout';
export * from './ScreenSurface';
