import type {ServerUrlResult} from './session.types';

// React Native's URL class does not validate, so the address is matched here.
const SERVER_URL_PATTERN =
  /^(?:([a-z]+):\/\/)?([a-z\d](?:[a-z\d.-]*[a-z\d])?|\[[\da-f:]+\])(?::(\d{1,5}))?(?:[/?#]\S*)?$/;
const MAX_PORT = 65_535;

/** Reduces a typed host name or a pasted link to an https origin. */
export function parseServerUrl(
  text: string,
): {serverUrl: string} | {error: Exclude<ServerUrlResult, 'saved'>} {
  const [, scheme = 'https', host, port = '443'] =
    SERVER_URL_PATTERN.exec(text.trim().toLowerCase()) ?? [];
  if (scheme === 'http') {
    return {error: 'insecure'};
  }
  if (!host || scheme !== 'https' || Number(port) > MAX_PORT) {
    return {error: 'invalid'};
  }
  return {serverUrl: `https://${host}${port === '443' ? '' : `:${port}`}`};
}
