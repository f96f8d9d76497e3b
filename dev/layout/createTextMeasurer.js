import { MeasureMode } from 'yoga-layout';

// Yoga passes 32-bit widths, which can fall just short of a width that it was given.
const WIDTH_EPSILON = 0.001;

const HOST_STYLE = 'position: fixed; contain: strict; visibility: hidden';
const SAMPLE_STYLE = {
  border: 0,
  height: 'auto',
  inset: '0 auto auto 0',
  margin: 0,
  maxHeight: 'none',
  maxWidth: 'none',
  minHeight: 0,
  minWidth: 0,
  padding: 0,
  position: 'absolute',
  width: 'max-content',
};

/** Returns a copy of `element` that is as large as its content. */
function createSample(element) {
  const sample = element.cloneNode(true);
  // On the phone a text input is measured by its text or placeholder, and not by a column count.
  Object.assign(sample.style, SAMPLE_STYLE, { fieldSizing: 'content' });
  return sample;
}

/** Measures the content of `elements`, which are texts and text inputs, until `dispose` is called. */
export function createTextMeasurer(elements) {
  const samples = new Map(elements.map(element => [element, createSample(element)]));
  const host = document.createElement('div');
  host.style.cssText = HOST_STYLE;
  host.append(...samples.values());
  document.body.append(host);

  // One browser layout measures every sample on one line. Only those that wrap need another.
  const unwrappedSizes = new Map(
    [...samples].map(([element, sample]) => [element, sample.getBoundingClientRect()]),
  );
  host.replaceChildren();

  return {
    measureText(element, availableWidth, widthMode) {
      const unwrappedSize = unwrappedSizes.get(element);
      const maxWidth = availableWidth + WIDTH_EPSILON;
      if (widthMode === MeasureMode.Undefined || unwrappedSize.width <= maxWidth) {
        return { width: unwrappedSize.width, height: unwrappedSize.height };
      }
      const sample = samples.get(element);
      sample.style.maxWidth = `${maxWidth}px`;
      host.replaceChildren(sample);
      return { width: availableWidth, height: sample.getBoundingClientRect().height };
    },

    dispose: () => host.remove(),
  };
}
