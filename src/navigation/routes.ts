import type { NavigatorScreenParams } from '@react-navigation/native';

// React Navigation requires type aliases here, because an interface has no implicit index signature.

export type TabParamList = {
  Home: undefined;
  Rules: undefined;
  History: undefined;
  Statistics: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  /** With `isReadOnly`, the screen asks for no consent. */
  Disclosure: { isReadOnly: boolean } | undefined;
  Setup: undefined;
  Access: undefined;
  Trial: undefined;
  KeyEntry: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  OfferDetail: { offerId: string };
  Settings: undefined;
  Privacy: undefined;
  Support: undefined;
  Capture: undefined;
  CaptureDetail: { captureId: string };
};
