/** Set when the app is bundled. `npm run phone` points it at the computer that runs it. */
export function serverUrl(): string {
  const url = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!url) throw new Error('This build has no server address: set EXPO_PUBLIC_SERVER_URL');
  return url.replace(/\/+$/, '');
}
