export * from './createPhoneServices';
