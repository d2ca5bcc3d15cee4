import { StyleSheet, Text, View } from 'react-native';

type Props = Record<string, unknown>;
type MakeElement = (type: unknown, props: Props, ...rest: unknown[]) => unknown;

/** On the web `StyleSheet` is also the function that turns a style into class names and inline CSS. */
const resolveStyle = StyleSheet as unknown as (style: unknown) => [string, object | null];

const SAME_IN_DOM = /^(children|role|tabIndex|dir|aria-.+)$/;
const NO_EFFECT_IN_DOM =
  /^(accessible|accessibilityActions|onAccessibilityAction|allowFontScaling|maxFontSizeMultiplier|selectable)$/;

/** The props of the `div` that stands for a View or a Text, or nothing if it needs React Native Web. */
function domProps(props: Props, baseClass: string): Props | undefined {
  const dom: Props = baseClass === 'words' ? { dir: 'auto' } : {};
  let className = baseClass;
  for (const name in props) {
    const value = props[name];
    if (name === 'className') className += ` ${value ?? ''}`;
    else if (SAME_IN_DOM.test(name)) dom[name] = value;
    else if (name === 'style') {
      const [classes, inline] = resolveStyle(value);
      className += ` ${classes}`;
      dom.style = inline;
    } else if (name === 'numberOfLines' && (value ?? 1) === 1) className += value ? ' one-line' : '';
    else if (!NO_EFFECT_IN_DOM.test(name)) return undefined;
  }
  if (dom.role === 'heading') dom['aria-level'] ??= 1;
  dom.className = className;
  return dom;
}

/**
 * Makes a View or a Text that only has looks and a role into a bare `div`, styled by `global.css`. Through nativewind
 * and React Native Web each would be up to six components with a dozen hooks, which is most of the cost of a screen.
 */
export const withPlainElements =
  (make: MakeElement): MakeElement =>
  (type, props, ...rest) => {
    const dom = type === View ? domProps(props, 'box') : type === Text ? domProps(props, 'words') : undefined;
    return dom ? make('div', dom, ...rest) : make(type, props, ...rest);
  };
