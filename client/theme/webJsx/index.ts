// The compiler calls this instead of `jsx` where a key follows spread props.
export { createElement } from 'nativewind';
