import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';

// Starts the backend on the local network, and Expo's development server pointed at it.

const EXPO_PORT = 8081;
const root = fileURLToPath(new URL('..', import.meta.url));

function lanAddress(): string {
  const address =
    process.env.LAN_ADDRESS ??
    Object.values(networkInterfaces())
      .flat()
      .find((each) => each?.family === 'IPv4' && !each.internal)?.address;
  if (address) return address;
  console.error("This computer is on no network. Join the phone's Wi-Fi, or set LAN_ADDRESS.");
  return process.exit(1);
}

const address = lanAddress();
const serverUrl = `http://${address}:${process.env.PORT || 3000}`;
console.log(`The app will use ${serverUrl}. If the phone cannot reach that, set LAN_ADDRESS.`);

const server = spawn(process.execPath, ['dist/programs/cli.js', 'serve'], {
  cwd: root,
  stdio: ['ignore', 'inherit', 'inherit'],
  env: {
    LOG_LEVEL: 'warn',
    HOST: '0.0.0.0',
    CORS_ORIGINS: [address, 'localhost'].map((host) => `http://${host}:${EXPO_PORT}`).join(),
    ...process.env,
  },
});
const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
const expoArguments = ['start', '--port', String(EXPO_PORT), ...process.argv.slice(2)];
const expo = spawn(process.execPath, [expoCli, ...expoArguments], {
  cwd: `${root}/frontend`,
  stdio: 'inherit',
  env: {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...process.env,
    EXPO_PUBLIC_SERVER_URL: serverUrl,
    REACT_NATIVE_PACKAGER_HOSTNAME: address,
  },
});

function stopBoth(): void {
  server.kill();
  expo.kill();
}
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopBoth);
for (const child of [server, expo]) {
  child.on('exit', (code) => {
    process.exitCode ??= code ?? 0;
    stopBoth();
  });
}
