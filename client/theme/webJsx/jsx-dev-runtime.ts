import { withPlainElements } from './plainElements';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- the package publishes no types for this function
const runtime = require('nativewind/jsx-dev-runtime');

export { Fragment } from 'react';
export const jsxDEV = withPlainElements(runtime.jsxDEV);
