import Share from 'react-native-share';

/** The `share` service on react-native-share. */
export const share = {
  /**
   * Opens the system share sheet for `file://` URIs. Resolves to true when the user chose a target.
   * False is not proof of a cancellation: Android also reports it for some completed shares.
   */
  async shareFiles({ uris, mimeType }) {
    // On Android `urls` sends ACTION_SEND_MULTIPLE, which fewer apps accept.
    const fileOptions = uris.length === 1 ? { url: uris[0] } : { urls: uris };
    const { success } = await Share.open({ ...fileOptions, type: mimeType, failOnCancel: false });
    return success;
  },

  /** Opens the system share sheet for `text`. A cancellation also resolves. */
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
};
