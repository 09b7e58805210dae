export function getServerHost(serverUrl: string): string {
  return serverUrl.replace('https://', '');
}
