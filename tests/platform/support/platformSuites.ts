import { Platform } from 'react-native';

/** Defines the suite under one platform's preset only, so the other reports no skipped tests. */
export function describePlatform(platform, defineSuite) {
  if (Platform.OS === platform) describe(`on ${platform}`, defineSuite);
}
