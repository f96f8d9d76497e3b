import { useRef, useState } from 'react';
import { useServices } from '../../services/ServicesContext';

const IMAGE_WIDTH_PIXELS = 1200;

/**
 * Returns the `captureProps` to spread on a view, its `viewHeight`, and `captureImage()`, which
 * resolves to that view as a base64 PNG of a fixed width, whatever the density of the screen.
 */
export function useImageCapture() {
  const { capture } = useServices();
  const viewRef = useRef(null);
  const [viewSize, setViewSize] = useState({ width: 1, height: 1 });

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen under another one reports a size of 0.
    if (layout.width > 0) {
      setViewSize(layout);
    }
  }

  function captureImage() {
    const height = Math.round((IMAGE_WIDTH_PIXELS * viewSize.height) / viewSize.width);
    return capture.captureView(viewRef, { width: IMAGE_WIDTH_PIXELS, height });
  }

  return {
    captureProps: { ref: viewRef, onLayout: handleLayout },
    viewHeight: viewSize.height,
    captureImage,
  };
}
