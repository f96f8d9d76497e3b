export function createFakeShare() {
  const requests = [];
  return {
    /** The `{uris, mimeType}` of each share sheet that was opened. */
    requests,
    async shareFiles(request) {
      requests.push(request);
    },
  };
}
