const SAME_IN_HTML = /^(children|role|tabIndex|aria-.+)$/;

/**
 * Whether a `div` can take these props as they are. React Native Web's own View and Text are several components and a
 * dozen hooks each, which is most of the cost of drawing a list, so they are kept for styles, refs and gestures.
 */
export const suitsDiv = (props: object) => Object.keys(props).every((name) => SAME_IN_HTML.test(name));
