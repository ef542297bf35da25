import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { common } from './en/common';
import { deviceDetail } from './en/deviceDetail';
import { devices } from './en/devices';
import { errors } from './en/errors';
import { extender } from './en/extender';
import { format } from './en/format';
import { guest } from './en/guest';
import { map } from './en/map';
import { more } from './en/more';
import { network } from './en/network';
import { node } from './en/node';
import { pairing } from './en/pairing';
import { priority } from './en/priority';
import { profileEdit } from './en/profileEdit';
import { profiles } from './en/profiles';
import { security } from './en/security';
import { signIn } from './en/signIn';
import { speedTest } from './en/speedTest';
import { usage } from './en/usage';
import { wifi } from './en/wifi';

const translation = {
  common,
  deviceDetail,
  devices,
  errors,
  extender,
  format,
  guest,
  map,
  more,
  network,
  node,
  pairing,
  priority,
  profileEdit,
  profiles,
  security,
  signIn,
  speedTest,
  usage,
  wifi,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

// Hermes has no `Intl.PluralRules`, and i18next's fallback is correct for English only. Add a
// polyfill together with a second language.
void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders text, not HTML, so escaping would only corrupt names.
  interpolation: { escapeValue: false },
});
