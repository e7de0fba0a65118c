export * from './panels';
export * from './textPresets';
export * from './tokens';
