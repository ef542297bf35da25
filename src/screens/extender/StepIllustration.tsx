import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import foundImage from '@assets/illustrations/extender-found.svg';
import modelImage from '@assets/illustrations/extender-model.svg';
import placementImage from '@assets/illustrations/extender-placement.svg';
import plugInImage from '@assets/illustrations/extender-plug-in.svg';
import powerLightImage from '@assets/illustrations/extender-power-light.svg';
import roomImage from '@assets/illustrations/extender-room.svg';
import searchImage from '@assets/illustrations/extender-search.svg';

// Translucent mid-tones let one file serve both themes. The SVG decoders of iOS and Android are
// incomplete, so the files hold only shapes, paths without arcs, and linear gradients.
const IMAGES = {
  model: modelImage,
  plugIn: plugInImage,
  powerLight: powerLightImage,
  search: searchImage,
  found: foundImage,
  placement: placementImage,
  room: roomImage,
};
const MIN_HEIGHT = 110;
const MAX_HEIGHT = 250;
/** The height that the header, text, card and button of a step need at the default text size. */
const RESERVED_HEIGHT = 520;

export function StepIllustration({ name }: { name: keyof typeof IMAGES }) {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const availableHeight = height - RESERVED_HEIGHT * fontScale;
  return (
    <Image
      accessible
      accessibilityLabel={t(`extender.${name}.picture`)}
      source={IMAGES[name]}
      contentFit="contain"
      style={{ height: Math.min(MAX_HEIGHT, Math.max(MIN_HEIGHT, availableHeight)) }}
    />
  );
}
