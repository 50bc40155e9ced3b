import Constants from 'expo-constants';
import { Platform } from 'react-native';

export function getApiBaseUrl(): string {
  const extra = Constants.expoConfig?.extra ?? {};
  const configuredUrl: unknown = Platform.OS === 'web' ? extra.webApiBaseUrl : extra.apiBaseUrl;
  if (typeof configuredUrl === 'string') return configuredUrl.replace(/\/$/, '');
  if (Platform.OS === 'web') return window.location.origin;
  throw new Error('PINARD_API_URL was not set when the app was built');
}
