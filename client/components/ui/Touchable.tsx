import type { AriaAttributes, ReactNode } from 'react';
import { Pressable, type AccessibilityProps } from 'react-native';
import { isSecondTap } from './secondTap';

export interface HoldableProps {
  onLongPress?(): void;
  className?: string;
  children?: ReactNode;
}

export interface TouchableProps extends HoldableProps, AccessibilityProps, Pick<AriaAttributes, 'aria-current'> {
  onPress(): void;
  disabled?: boolean;
  /** Meant to be pressed in quick succession, as a digit or an arrow is. */
  repeatable?: boolean;
}

/** A pressable that shows it was pressed, and ignores the second half of a double tap. */
export function Touchable({ className = '', role = 'button', onPress, repeatable, ...props }: TouchableProps) {
  return (
    <Pressable
      role={role}
      {...props}
      onPress={(event) => (repeatable || !isSecondTap(event?.nativeEvent.pageX, event?.nativeEvent.pageY)) && onPress()}
      className={`active:opacity-60 ${props.disabled ? 'opacity-50' : ''} ${className}`}
    />
  );
}

/** Answers a long press without being a button, so it can hold links and buttons. */
export function Holdable(props: HoldableProps) {
  return <Pressable accessible={false} {...props} />;
}
