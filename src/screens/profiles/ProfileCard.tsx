import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Profile } from '@/api/gateway/generated/types';
import { BLOCK_BADGES } from '@/components/network/networkIcons';
import { ProfileAccessButtons } from '@/components/network/ProfileAccessButtons';
import { ProfileAvatar } from '@/components/network/ProfileAvatar';
import { ProfileNote } from '@/components/network/ProfileNote';
import { TimelineAxis } from '@/components/network/TimelineAxis';
import { TimelineTrack } from '@/components/network/TimelineTrack';
import { useProfileStatus } from '@/components/network/useProfileStatus';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Pill } from '@/components/ui/Pill';
import { Touchable } from '@/components/ui/Touchable';
import { isPauseActive } from '@/domain/access';
import { getDisplayName } from '@/domain/device';
import { getTodayTimeline } from '@/domain/timeline';
import { useFormatters } from '@/hooks/useFormatters';
import { useNetwork } from '@/hooks/useNetwork';
import { joinDetails } from '@/i18n/formatters';
import { describeTimeline } from '@/i18n/scheduleFormatters';
import { selectProfileDevices } from '@/store/network/profileSelectors';
import { selectTimeZone } from '@/store/network/selectors';

export function ProfileCard({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { pill, note } = useProfileStatus(profile);
  const { segments, nowMinute } = useNetwork((state) =>
    getTodayTimeline({ profile, now: state.now, timeZone: selectTimeZone(state) }),
  );
  const { deviceCount, pausedDeviceNames } = useNetwork((state) => {
    const devices = selectProfileDevices(state, profile.id);
    const pausedDevices = devices.filter((device) => isPauseActive(device, state.now));
    return { deviceCount: devices.length, pausedDeviceNames: pausedDevices.map(getDisplayName) };
  });

  const details = joinDetails(
    t('format.deviceCount', { count: deviceCount }),
    t(`profiles.card.filter.${profile.filterLevel}`),
  );
  const timelineSummary = describeTimeline(t('format.today'), segments, formatters);

  return (
    <Card>
      <Touchable
        aria-label={[profile.name, pill.label, details, timelineSummary].join(', ')}
        accessibilityHint={t('profiles.card.editHint')}
        onPress={() => navigation.navigate('ProfileEdit', { profileId: profile.id })}
        style={layoutStyles.compactStack}
      >
        <View style={layoutStyles.row}>
          <ProfileAvatar profile={profile} />
          <View style={styles.titles}>
            <View style={layoutStyles.wrappingRow}>
              <AppText variant="rowTitle" style={layoutStyles.shrink}>
                {profile.name}
              </AppText>
              <Pill {...pill} />
            </View>
            <AppText variant="secondary" color="textSecondary">
              {details}
            </AppText>
          </View>
        </View>
        <View>
          <TimelineTrack segments={segments} nowMinute={nowMinute} isElapsedTimeDimmed />
          <TimelineAxis />
        </View>
      </Touchable>
      {note !== null && <ProfileNote {...BLOCK_BADGES.schedule} message={note} />}
      {pausedDeviceNames[0] !== undefined && (
        <ProfileNote
          {...BLOCK_BADGES.device_paused}
          message={t('profiles.card.pausedDevices', {
            count: pausedDeviceNames.length,
            deviceName: pausedDeviceNames[0],
          })}
        />
      )}
      {deviceCount === 0 && (
        <ProfileNote icon={Info} color="warning" message={t('profiles.card.noDevices')} />
      )}
      <ProfileAccessButtons profile={profile} />
    </Card>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, gap: 2 },
});
