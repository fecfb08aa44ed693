/** The web build talks to the server that served it, except under Expo's development server. */
export function serverUrl(): string {
  return (__DEV__ && process.env.EXPO_PUBLIC_SERVER_URL) || window.location.origin;
}
