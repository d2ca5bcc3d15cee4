const SAME_IN_HTML = /^(children|role|tabIndex|aria-.+)$/;
const SAME_IN_CSS = /^(width|height|padding(Top|Bottom)|borderRadius|backgroundColor|display|fontSize)$/;

const hasOnly = (allowed: RegExp, fields: object) => Object.keys(fields).every((name) => allowed.test(name));

/**
 * Whether a `div` can take these props as they are. React Native Web's own View and Text are several components and a
 * dozen hooks each, which is most of the cost of drawing a list, so they are kept for other styles, refs and gestures.
 */
export const suitsDiv = ({ style, ...props }: { style?: unknown }) =>
  hasOnly(SAME_IN_HTML, props) && hasOnly(SAME_IN_CSS, style || {});
