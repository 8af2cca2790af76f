import { Platform } from 'react-native';

interface BuildConfig {
  apiUrl: string;
  hasMapsKey: boolean;
}

/** Validates `variables`, which react-native-config compiled into the app from its env file. */
export function parseBuildConfig(variables: Record<string, string | undefined>): BuildConfig {
  const { API_URL = '', GOOGLE_MAPS_ANDROID_KEY, GOOGLE_MAPS_IOS_KEY } = variables;
  if (!/^https?:\/\/\S+$/.test(API_URL)) {
    throw new Error(
      `API_URL must be an http or https URL, got "${API_URL}". Set it in apps/mobile/.env and rebuild the app.`,
    );
  }
  return {
    apiUrl: API_URL.replace(/\/+$/, ''),
    hasMapsKey: Boolean(Platform.OS === 'ios' ? GOOGLE_MAPS_IOS_KEY : GOOGLE_MAPS_ANDROID_KEY),
  };
}
