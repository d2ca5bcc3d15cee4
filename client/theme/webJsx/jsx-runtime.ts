import { withPlainElements } from './plainElements';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- the package publishes no types for these functions
const runtime = require('nativewind/jsx-runtime');

export { Fragment } from 'react';
export const jsx = withPlainElements(runtime.jsx);
export const jsxs = withPlainElements(runtime.jsxs);
