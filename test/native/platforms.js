import { Platform } from 'react-native'

/** Defines tests only in the Jest project of that platform. */
export function describePlatform(platform, defineTests) {
  if (Platform.OS === platform) describe(`on ${platform}`, defineTests)
}
