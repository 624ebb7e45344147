/** Strips the origin from `url`. `ApiClient.resolveUrl` prepends the server's current one. */
export function getServerPath(url: string): string {
  return url.replace(/^https?:\/\/[^/]+/, '');
}
