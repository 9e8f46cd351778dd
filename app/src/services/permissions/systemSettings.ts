/** Opens this app's page in the phone's Settings. A browser has none, and never denies photos. */
export { openSettings as openSystemSettings } from 'expo-linking';
