import type { LucideIcon } from 'lucide-react-native';
import Cctv from 'lucide-react-native/icons/cctv';
import Cpu from 'lucide-react-native/icons/cpu';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Laptop from 'lucide-react-native/icons/laptop';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Monitor from 'lucide-react-native/icons/monitor';
import Moon from 'lucide-react-native/icons/moon';
import Pause from 'lucide-react-native/icons/pause';
import Plug from 'lucide-react-native/icons/plug';
import Printer from 'lucide-react-native/icons/printer';
import Radio from 'lucide-react-native/icons/radio';
import Router from 'lucide-react-native/icons/router';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Speaker from 'lucide-react-native/icons/speaker';
import Tablet from 'lucide-react-native/icons/tablet';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Tv from 'lucide-react-native/icons/tv';
import Watch from 'lucide-react-native/icons/watch';

import type { DeviceCategory, MeshNodeRole } from '@/api/gateway/generated/types';
import type { ColorName } from '@/design-system/colors';
import type { BlockReason } from '@/domain/access';

export const DEVICE_ICONS: Record<DeviceCategory, LucideIcon> = {
  phone: Smartphone,
  tablet: Tablet,
  laptop: Laptop,
  desktop: Monitor,
  tv: Tv,
  console: Gamepad2,
  speaker: Speaker,
  watch: Watch,
  camera: Cctv,
  printer: Printer,
  light: Lightbulb,
  thermostat: Thermometer,
  plug: Plug,
  unknown: Cpu,
};

export const NODE_ICONS: Record<MeshNodeRole, LucideIcon> = { gateway: Router, extender: Radio };

export const BLOCK_BADGES: Record<BlockReason, { icon: LucideIcon; color: ColorName }> = {
  device_paused: { icon: Pause, color: 'danger' },
  profile_paused: { icon: Pause, color: 'danger' },
  schedule: { icon: Moon, color: 'schedule' },
};
