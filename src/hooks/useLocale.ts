import { createContext, use } from 'react';

export const LocaleContext = createContext('en');

/** Returns the BCP 47 tag for formatting numbers and dates. */
export function useLocale(): string {
  return use(LocaleContext);
}
