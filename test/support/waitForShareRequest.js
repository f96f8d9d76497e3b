import { waitFor } from '@testing-library/react-native';

/** Waits until exactly one share sheet has opened, and returns its `{uris, mimeType}`. */
export async function waitForShareRequest({ share }) {
  await waitFor(() => expect(share.requests).toHaveLength(1));
  return share.requests[0];
}
