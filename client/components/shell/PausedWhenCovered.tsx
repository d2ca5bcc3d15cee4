import type { ReactNode } from 'react';

/** A phone's navigator keeps covered screens in native views of their own, so this is only needed on the web. */
export const PausedWhenCovered = ({ children }: { children: ReactNode }) => children;
