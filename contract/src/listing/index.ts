export * from './asking-price';
export * from './copy-text';
export * from './defaults';
export * from './enforce-limits';
export * from './limits';
export * from './sanitize';
export * from './schemas';
export * from './text-length';
