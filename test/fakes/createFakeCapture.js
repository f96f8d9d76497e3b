import { INJECTED_FAILURE } from './createFakeDatabase';

const PNG_SIGNATURE_BASE64 = 'iVBORw0KGgo=';

export function createFakeCapture() {
  const requests = [];
  let isFailing = false;
  return {
    /** The `{width, height}` of each capture, in pixels. */
    requests,
    failCaptures() {
      isFailing = true;
    },
    async captureView(_viewRef, pixelSize) {
      if (isFailing) {
        throw new Error(INJECTED_FAILURE);
      }
      requests.push(pixelSize);
      return PNG_SIGNATURE_BASE64;
    },
  };
}
