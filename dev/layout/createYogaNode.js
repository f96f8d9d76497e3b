import Yoga, {
  Align,
  Edge,
  Errata,
  FlexDirection,
  Gutter,
  Justify,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout';

// React Native keeps all of Yoga's departures from CSS, and rounds to the screen's pixels.
const config = Yoga.Config.create();
config.setErrata(Errata.All);
config.setPointScaleFactor(3);

const ALIGNMENTS = {
  auto: Align.Auto,
  baseline: Align.Baseline,
  center: Align.Center,
  'flex-end': Align.FlexEnd,
  'flex-start': Align.FlexStart,
  normal: Align.Stretch,
  'space-around': Align.SpaceAround,
  'space-between': Align.SpaceBetween,
  'space-evenly': Align.SpaceEvenly,
  stretch: Align.Stretch,
};
const DIRECTIONS = {
  column: FlexDirection.Column,
  'column-reverse': FlexDirection.ColumnReverse,
  row: FlexDirection.Row,
  'row-reverse': FlexDirection.RowReverse,
};
const JUSTIFICATIONS = {
  center: Justify.Center,
  'flex-end': Justify.FlexEnd,
  'flex-start': Justify.FlexStart,
  normal: Justify.FlexStart,
  'space-around': Justify.SpaceAround,
  'space-between': Justify.SpaceBetween,
  'space-evenly': Justify.SpaceEvenly,
};
const POSITION_TYPES = {
  absolute: PositionType.Absolute,
  fixed: PositionType.Absolute,
  relative: PositionType.Relative,
  static: PositionType.Relative,
  sticky: PositionType.Relative,
};
const WRAPS = { nowrap: Wrap.NoWrap, wrap: Wrap.Wrap, 'wrap-reverse': Wrap.WrapReverse };
const EDGES = { left: Edge.Left, top: Edge.Top, right: Edge.Right, bottom: Edge.Bottom };

function readKeyword(style, property, valuesByKeyword) {
  const keyword = String(style.get(property));
  if (!(keyword in valuesByKeyword)) {
    throw new Error(`${property}: ${keyword} has no equivalent in Yoga`);
  }
  return valuesByKeyword[keyword];
}

/** Returns points, a percentage such as "50%", or undefined for a keyword such as auto. */
function readLength(style, property) {
  const { unit, value } = style.get(property);
  return { px: value, percent: `${value}%` }[unit];
}

function applyItemStyle(node, style) {
  node.setPositionType(readKeyword(style, 'position', POSITION_TYPES));
  node.setAlignSelf(readKeyword(style, 'align-self', ALIGNMENTS));
  node.setFlexGrow(style.get('flex-grow').value);
  node.setFlexShrink(style.get('flex-shrink').value);
  // `flex: 1` is a basis of 0% in CSS, and of 0 points in Yoga.
  const flexBasis = readLength(style, 'flex-basis');
  node.setFlexBasis(flexBasis === '0%' ? 0 : flexBasis);
}

function applyBoxStyle(node, style) {
  node.setWidth(readLength(style, 'width'));
  node.setHeight(readLength(style, 'height'));
  // react-native-web gives every view a minimum of 0, which React Native leaves undefined.
  node.setMinWidth(readLength(style, 'min-width') || undefined);
  node.setMinHeight(readLength(style, 'min-height') || undefined);
  node.setMaxWidth(readLength(style, 'max-width'));
  node.setMaxHeight(readLength(style, 'max-height'));
  const [ratioWidth, ratioHeight] = String(style.get('aspect-ratio')).split('/');
  node.setAspectRatio(ratioWidth / ratioHeight);

  for (const [side, edge] of Object.entries(EDGES)) {
    node.setMargin(edge, readLength(style, `margin-${side}`) ?? 'auto');
    node.setPadding(edge, readLength(style, `padding-${side}`));
    node.setBorder(edge, readLength(style, `border-${side}-width`));
    node.setPosition(edge, readLength(style, side));
  }
}

function applyContainerStyle(node, style) {
  node.setFlexDirection(readKeyword(style, 'flex-direction', DIRECTIONS));
  node.setFlexWrap(readKeyword(style, 'flex-wrap', WRAPS));
  node.setAlignContent(readKeyword(style, 'align-content', ALIGNMENTS));
  node.setAlignItems(readKeyword(style, 'align-items', ALIGNMENTS));
  node.setJustifyContent(readKeyword(style, 'justify-content', JUSTIFICATIONS));
  node.setGap(Gutter.Column, readLength(style, 'column-gap'));
  node.setGap(Gutter.Row, readLength(style, 'row-gap'));
  // A ScrollView's content is measured without a limit along its axis.
  if (String(style.get('overflow')).includes('auto')) {
    node.setOverflow(Overflow.Scroll);
  }
}

/** Returns a Yoga node with the layout properties of `style`, an element's computedStyleMap(). */
export function createYogaNode(style) {
  const node = Yoga.Node.create(config);
  applyItemStyle(node, style);
  applyBoxStyle(node, style);
  if (String(style.get('display')) === 'flex') {
    applyContainerStyle(node, style);
  }
  return node;
}
