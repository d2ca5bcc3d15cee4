import { createElement, type ComponentType } from 'react';
import { Loaded } from '@/components/ui';
import { useLazyModule } from '@/hooks/useLazyModule';

/** Makes routes from a module of screens that a browser leaves out of its first download. */
export const lazyPages =
  <Name extends string>(moduleName: string, load: () => Promise<Record<Name, ComponentType>>) =>
  (name: Name) =>
    function LazyPage() {
      return <Loaded query={useLazyModule(moduleName, load)}>{(pages) => createElement(pages[name])}</Loaded>;
    };
