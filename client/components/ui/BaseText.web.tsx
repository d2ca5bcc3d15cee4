import type { HTMLAttributes } from 'react';
import { Text, type TextProps } from 'react-native';
import { suitsDiv } from './plainElement';

export function BaseText(props: TextProps) {
  // A browser scales and selects all text by itself, and has no accessibility actions.
  const { selectable, allowFontScaling, maxFontSizeMultiplier, accessibilityActions, onAccessibilityAction, ...used } =
    props;
  const { className = '', numberOfLines = 0, ...rest } = used;
  if (numberOfLines > 1 || !suitsDiv(rest)) return <Text {...props} />;
  return (
    <div
      dir="auto"
      aria-level={rest.role === 'heading' ? 1 : undefined}
      {...(rest as HTMLAttributes<HTMLDivElement>)}
      className={`words ${numberOfLines ? 'one-line' : ''} ${className}`}
    />
  );
}
