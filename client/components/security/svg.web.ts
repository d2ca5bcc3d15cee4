// A browser draws SVG by itself, which keeps the library out of its bundle.
export const Svg = 'svg';
export const Path = 'path';
