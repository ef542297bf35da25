import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { DeviceDetailScreen } from '@/screens/device-detail/DeviceDetailScreen';
import { AddExtenderScreen } from '@/screens/extender/AddExtenderScreen';
import { GuestAccessScreen } from '@/screens/guest/GuestAccessScreen';
import { NodeDetailScreen } from '@/screens/node-detail/NodeDetailScreen';
import { DiscoveryScreen } from '@/screens/pairing/DiscoveryScreen';
import { PairGatewayScreen } from '@/screens/pairing/PairGatewayScreen';
import { RenewPairingScreen } from '@/screens/pairing/RenewPairingScreen';
import { ScanLabelScreen } from '@/screens/pairing/ScanLabelScreen';
import { UnsupportedModelScreen } from '@/screens/pairing/UnsupportedModelScreen';
import { PriorityScreen } from '@/screens/priority/PriorityScreen';
import { ProfileEditScreen } from '@/screens/profile-edit/ProfileEditScreen';
import { RestoreFailedScreen } from '@/screens/sign-in/RestoreFailedScreen';
import { SignInScreen } from '@/screens/sign-in/SignInScreen';
import { SpeedTestScreen } from '@/screens/speed-test/SpeedTestScreen';
import { UsageScreen } from '@/screens/usage/UsageScreen';
import { WifiSettingsScreen } from '@/screens/wifi/WifiSettingsScreen';
import type { SessionStage } from '@/store/session/sessionState';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Only the screens of the current stage exist, so a change of stage is the navigation. */
export function RootNavigator({ stage }: { stage: Exclude<SessionStage, 'restoring'> }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {stage === 'restore_failed' && (
        <Stack.Screen name="RestoreFailed" component={RestoreFailedScreen} />
      )}
      {stage === 'signed_out' && <Stack.Screen name="SignIn" component={SignInScreen} />}
      {stage === 'unpaired' && (
        <>
          <Stack.Screen name="Discovery" component={DiscoveryScreen} />
          <Stack.Screen name="ScanLabel" component={ScanLabelScreen} />
          <Stack.Screen name="PairGateway" component={PairGatewayScreen} />
        </>
      )}
      {stage === 'paired' && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="RenewPairing" component={RenewPairingScreen} />
          <Stack.Screen name="NodeDetail" component={NodeDetailScreen} />
          <Stack.Screen name="AddExtender" component={AddExtenderScreen} />
          <Stack.Screen name="DeviceDetail" component={DeviceDetailScreen} />
          <Stack.Screen name="Priority" component={PriorityScreen} />
          <Stack.Screen name="ProfileEdit" component={ProfileEditScreen} />
          <Stack.Screen name="GuestAccess" component={GuestAccessScreen} />
          <Stack.Screen name="WifiSettings" component={WifiSettingsScreen} />
          <Stack.Screen name="SpeedTest" component={SpeedTestScreen} />
          <Stack.Screen name="Usage" component={UsageScreen} />
        </>
      )}
      <Stack.Screen
        navigationKey={stage}
        name="UnsupportedModel"
        component={UnsupportedModelScreen}
      />
    </Stack.Navigator>
  );
}
