export * from './createI18n';
