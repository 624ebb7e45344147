import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ListingStyle, Marketplace } from '@tagworth/contract';
import type { IdentityField } from '../domain';

export type TabParamList = {
  Home: undefined;
  Items: undefined;
  Collections: undefined;
  Settings: undefined;
};

/** With `itemId`, Scan values that item's stored photo instead of opening the camera. */
type ScanParams = { itemId?: string };

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Scan: ScanParams;
  CloseUp: { itemId: string };
  Item: { itemId: string };
  EditDetails: { itemId: string; focusedField?: IdentityField };
  Listing: { itemId: string; marketplace?: Marketplace; style?: ListingStyle };
  ItemFacts: { itemId: string };
  ReportPdf: { reportId: string };
  CollectionDetail: { collectionId: string };
  /** With `resumeScan`, a purchase replaces the paywall with Scan. */
  Paywall: { resumeScan?: ScanParams };
  LanguageSetting: undefined;
  CurrencySetting: undefined;
  SellerProfile: undefined;
  Goal: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
