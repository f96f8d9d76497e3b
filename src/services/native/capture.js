import { captureRef } from 'react-native-view-shot';

/** The `capture` service on react-native-view-shot. */
export const capture = {
  /**
   * Resolves to a base64 PNG of `width` × `height` pixels. The library's own temporary file can
   * land in Android's external cache, from which it cannot be shared.
   */
  async captureView(viewRef, { width, height }) {
    return captureRef(viewRef, { format: 'png', result: 'base64', width, height, sizeUnit: 'px' });
  },
};
