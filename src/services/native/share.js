import Share from 'react-native-share';

/** The `share` service on react-native-share. */
export const share = {
  /**
   * Opens the system share sheet for `file://` URIs. It reports no outcome, because Android often
   * reports a completed share as cancelled.
   */
  async shareFiles({ uris, mimeType }) {
    // On Android `urls` sends ACTION_SEND_MULTIPLE, which fewer apps accept.
    const fileOptions = uris.length === 1 ? { url: uris[0] } : { urls: uris };
    await Share.open({ ...fileOptions, type: mimeType, failOnCancel: false });
  },
};
