export * from './CameraLayout';
export * from './CameraSurface';
export * from './RecoveryCodeLayout';
export * from './RuleFormLayout';
export * from './RuleFormScreen';
export * from './ScreenLayout';
export * from './ScreenSurface';
export * from './SettingsFormLayout';
