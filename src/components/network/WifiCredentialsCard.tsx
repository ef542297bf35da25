import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design-system/spacing';
import { useCopyText } from '@/hooks/useCopyText';
import { joinDetails } from '@/i18n/formatters';
import { getOuterSpaceHint } from '@/i18n/validationMessages';

import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';

interface WifiCredentialsCardProps {
  ssid: string;
  /** Null shows why the password is hidden. */
  password: string | null;
  /** Marks a password that is about to be replaced, and removes its copy button. */
  isPasswordObsolete?: boolean;
  ssidAction?: ReactNode;
  passwordAction?: ReactNode;
  /** A further row. */
  children?: ReactNode;
}

export function WifiCredentialsCard({
  ssid,
  password,
  isPasswordObsolete,
  ssidAction,
  passwordAction,
  children,
}: WifiCredentialsCardProps) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const passwordLabel = t(isPasswordObsolete ? 'wifi.previousPassword' : 'wifi.password');
  return (
    <ListCard>
      <ListRow
        title={ssid}
        subtitle={joinDetails(t('wifi.name'), getOuterSpaceHint(ssid))}
        trailing={<View style={styles.actions}>{ssidAction}</View>}
      />
      {password === null ? (
        <ListRow
          title={t('wifi.hiddenPassword.title')}
          subtitle={t('wifi.hiddenPassword.message')}
          trailing={<Icon icon={Lock} color="textSecondary" />}
        />
      ) : (
        <ListRow
          title={password}
          subtitle={joinDetails(passwordLabel, getOuterSpaceHint(password))}
          trailing={
            <View style={styles.actions}>
              {!isPasswordObsolete && (
                <IconButton
                  variant="plain"
                  color="textSecondary"
                  icon={Copy}
                  label={t('wifi.copyPassword')}
                  onPress={() => copyText(passwordLabel, password)}
                />
              )}
              {passwordAction}
            </View>
          }
        />
      )}
      {children}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  // Aligns the icons, not their larger touch targets, with the edge of the row.
  actions: { flexDirection: 'row', marginRight: -spacing.md, marginVertical: -spacing.xs },
});
