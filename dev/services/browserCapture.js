import { toPng } from 'html-to-image';

export const browserCapture = {
  async captureView(viewRef, { width }) {
    const element = viewRef.current;
    const dataUrl = await toPng(element, { pixelRatio: width / element.offsetWidth });
    return dataUrl.split(',')[1];
  },
};
