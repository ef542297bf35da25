import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { DiscoveredGateway } from '@/api/gateway/GatewayClient';
import type { MeshNodeRole } from '@/api/gateway/generated/types';

export type TabParamList = {
  Map: { revealedNodeId?: string } | undefined;
  Devices: undefined;
  Profiles: undefined;
  Security: undefined;
  More: undefined;
};

export type RootStackParamList = {
  RestoreFailed: undefined;
  SignIn: undefined;

  Discovery: undefined;
  ScanLabel: { hasFoundGateway: boolean };
  PairGateway: { gateway: DiscoveredGateway; adminCode?: string };
  UnsupportedModel: { role: MeshNodeRole; model: string | null };

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  RenewPairing: undefined;
  NodeDetail: { nodeId: string };
  AddExtender: undefined;
  DeviceDetail: { mac: string };
  Priority: undefined;
  /** A null `profileId` creates a profile. */
  ProfileEdit: { profileId: string | null; initialDeviceMacs?: string[] };
  GuestAccess: undefined;
  WifiSettings: undefined;
  SpeedTest: undefined;
  Usage: undefined;
};

export type TabScreenProps<Name extends keyof TabParamList> = BottomTabScreenProps<
  TabParamList,
  Name
>;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

// Types `useNavigation()` in every component.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
