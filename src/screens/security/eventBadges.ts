import Ban from 'lucide-react-native/icons/ban';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';

export const EVENT_BADGES = {
  site_blocked: { icon: Ban, color: 'warning' },
  intrusion_blocked: { icon: ShieldAlert, color: 'danger' },
} as const;
