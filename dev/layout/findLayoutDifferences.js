import { createTextMeasurer } from './createTextMeasurer';
import { createYogaNode } from './createYogaNode';

// In points. Yoga rounds a text's frame outwards to whole pixels, and the browser does not.
const TOLERANCE = 1.5;
// One fault moves everything after it, so the first few differences locate it.
const MAX_DIFFERENCE_COUNT = 3;

// The app, and each sheet, which is a native modal with a layout of its own.
const ROOT_SELECTOR = '#root > *, [aria-modal=true] > *';
const TEXT_SELECTOR = '[dir=auto], [dir=ltr], input, textarea';
const TRANSPARENT = 'rgba(0, 0, 0, 0)';

// Any style of the app overrides a rule in a layer.
const NATIVE_DEFAULTS_CSS = '@layer { * { flex-shrink: 0 } }';
// Transforms are applied after layout.
const NO_TRANSFORMS_CSS = '* { transform: none !important; transition: none !important }';

function withStyleSheet(css, callback) {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(css);
  document.adoptedStyleSheets.push(styleSheet);
  try {
    return callback();
  } finally {
    document.adoptedStyleSheets.pop();
  }
}

function listChildElements(element) {
  return [...element.children].flatMap(child => {
    const { display } = getComputedStyle(child);
    if (display === 'contents') {
      return listChildElements(child);
    }
    return display === 'none' ? [] : [child];
  });
}

/** Returns `element` and its descendants as `{element, node, parent}`, parents first. */
function buildViews(element, parent) {
  const view = { element, node: createYogaNode(element.computedStyleMap()), parent };
  parent?.node.insertChild(view.node, parent.node.getChildCount());
  const children = element.matches(`${TEXT_SELECTOR}, svg`) ? [] : listChildElements(element);
  return [view, ...children.flatMap(child => buildViews(child, view))];
}

/** Returns each view's frame in the browser, relative to the root, with nothing scrolled. */
function readBrowserFrames(views) {
  const scrollStates = views
    .map(({ element }) => [
      element,
      { scrollLeft: element.scrollLeft, scrollTop: element.scrollTop },
    ])
    .filter(([, { scrollLeft, scrollTop }]) => scrollLeft !== 0 || scrollTop !== 0);
  scrollStates.forEach(([element]) => Object.assign(element, { scrollLeft: 0, scrollTop: 0 }));
  const rectangles = withStyleSheet(NO_TRANSFORMS_CSS, () =>
    views.map(({ element }) => element.getBoundingClientRect()),
  );
  scrollStates.forEach(([element, offsets]) => Object.assign(element, offsets));

  const [origin] = rectangles;
  return rectangles.map(({ left, top, width, height }) => ({
    left: left - origin.left,
    top: top - origin.top,
    width,
    height,
  }));
}

/** Returns each view's frame in Yoga, relative to a root of `rootSize`. */
function computeYogaFrames(views, rootSize) {
  const textViews = views.filter(({ element }) => element.matches(TEXT_SELECTOR));
  const { measureText, dispose } = createTextMeasurer(textViews.map(view => view.element));
  for (const { element, node } of textViews) {
    node.setMeasureFunc((width, widthMode) => measureText(element, width, widthMode));
  }
  const [{ node: rootNode }] = views;
  rootNode.calculateLayout(rootSize.width, rootSize.height);
  dispose();

  const frames = new Map();
  for (const view of views) {
    const { left, top, width, height } = view.node.getComputedLayout();
    const origin = frames.get(view.parent) ?? { left: 0, top: 0 };
    frames.set(view, { left: origin.left + left, top: origin.top + top, width, height });
  }
  rootNode.freeRecursive();
  return [...frames.values()];
}

function isVisible(element) {
  const { backgroundColor, borderWidth } = getComputedStyle(element);
  const hasContent = element.matches(`${TEXT_SELECTOR}, svg`);
  return (
    (hasContent || backgroundColor !== TRANSPARENT || borderWidth !== '0px') &&
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true })
  );
}

function formatFrame({ left, top, width, height }) {
  const [x, y, ...size] = [left, top, width, height].map(Math.round);
  return `${size.join('×')} at ${x}, ${y}`;
}

/** Names `element` by its own label or text, or else by that of its nearest ancestor with one. */
function formatElement(element) {
  // Icons are characters of Unicode's private use areas.
  const text = element.ariaLabel ?? element.textContent.replace(/\p{Co}/gu, '');
  return text
    ? JSON.stringify(text.slice(0, 40))
    : `a part of ${formatElement(element.parentElement).replace('a part of ', '')}`;
}

function compareRoot(root) {
  const views = withStyleSheet(NATIVE_DEFAULTS_CSS, () => buildViews(root));
  const browserFrames = readBrowserFrames(views);
  const yogaFrames = computeYogaFrames(views, browserFrames[0]);

  return views.flatMap(({ element }, index) => {
    const [browserFrame, yogaFrame] = [browserFrames[index], yogaFrames[index]];
    const isEqual = Object.keys(browserFrame).every(
      key => Math.abs(browserFrame[key] - yogaFrame[key]) <= TOLERANCE,
    );
    return isEqual || !isVisible(element)
      ? []
      : `${formatElement(element)} is ${formatFrame(yogaFrame)} in Yoga, ` +
          `and ${formatFrame(browserFrame)} in the preview`;
  });
}

/** Runs in the page. Describes the visible elements that Yoga would size or place differently. */
export function findLayoutDifferences() {
  const roots = [...document.querySelectorAll(ROOT_SELECTOR)];
  return roots.flatMap(root => compareRoot(root).slice(0, MAX_DIFFERENCE_COUNT));
}
