import type { AriaAttributes, ReactNode } from 'react';
import { Pressable, type AccessibilityProps } from 'react-native';

export interface HoldableProps {
  onLongPress?(): void;
  className?: string;
  children?: ReactNode;
}

export interface TouchableProps extends HoldableProps, AccessibilityProps, Pick<AriaAttributes, 'aria-current'> {
  onPress(): void;
  disabled?: boolean;
}

/** A pressable that shows it was pressed. */
export function Touchable({ className = '', role = 'button', ...props }: TouchableProps) {
  return (
    <Pressable
      role={role}
      {...props}
      className={`active:opacity-60 ${props.disabled ? 'opacity-50' : ''} ${className}`}
    />
  );
}

/** Answers a long press without being a button, so it can hold links and buttons. */
export function Holdable(props: HoldableProps) {
  return <Pressable accessible={false} {...props} />;
}
