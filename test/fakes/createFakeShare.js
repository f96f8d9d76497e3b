export function createFakeShare() {
  const requests = [];
  let isCancelling = false;
  return {
    /** The `{uris, mimeType}` or `{text}` of each share sheet that was opened. */
    requests,
    cancelShares() {
      isCancelling = true;
    },
    /** Resolves to whether the system reported a completed share. */
    async shareFiles(request) {
      requests.push(request);
      return !isCancelling;
    },
    async shareText(text) {
      requests.push({ text });
    },
  };
}
