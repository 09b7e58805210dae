import {spawn, type ChildProcess} from 'node:child_process';
import {createHash, X509Certificate} from 'node:crypto';
import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import type {Environment} from '../server/src/settings';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const MISSING_CHROMIUM_MESSAGE =
  'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.';

export function findChromium(environment: Environment): string | undefined {
  const directories = environment.PATH?.split(delimiter) ?? [];
  return (
    environment.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.flatMap(name =>
      directories.map(directory => join(directory, name)),
    ).find(existsSync)
  );
}

/** Returns arguments that exempt only `certificate` from validation and stop Chromium's own traffic. */
export function createChromiumArguments(certificate: string): string[] {
  const publicKey = new X509Certificate(certificate).publicKey.export({
    type: 'spki',
    format: 'der',
  });
  const fingerprint = createHash('sha256').update(publicKey).digest('base64');
  return [
    `--ignore-certificate-errors-spki-list=${fingerprint}`,
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
  ];
}

/** Opens `urls` in a profile of their own. Returns undefined without a display or Chromium. */
export function openChromium(
  environment: Environment,
  options: {urls: string[]; certificate: string; profileDirectory: string},
): ChildProcess | undefined {
  const hasDisplay =
    process.platform !== 'linux' ||
    environment.DISPLAY ||
    environment.WAYLAND_DISPLAY;
  if (!hasDisplay) {
    return undefined;
  }
  const executablePath = findChromium(environment);
  if (!executablePath) {
    console.warn(MISSING_CHROMIUM_MESSAGE);
    return undefined;
  }
  return spawn(
    executablePath,
    [
      ...createChromiumArguments(options.certificate),
      `--user-data-dir=${options.profileDirectory}`,
      '--no-first-run',
      '--no-default-browser-check',
      // Chromium refuses to start as root with its sandbox.
      ...(process.getuid?.() === 0 ? ['--no-sandbox'] : []),
      ...options.urls,
    ],
    {stdio: 'ignore'},
  ).on('error', error => {
    console.warn(`Cannot start Chromium: ${error.message}`);
  });
}
