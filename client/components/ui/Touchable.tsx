import { Platform, Pressable, type PressableProps } from 'react-native';

/** A pressable that shows it was pressed. On the web a right-click counts as a long press. */
export function Touchable({ className = '', role = 'button', ...props }: PressableProps) {
  const { onLongPress, onPress } = props;
  const webProps = Platform.OS === 'web' && {
    onContextMenu: onLongPress && ((event: MouseEvent) => (event.preventDefault(), onLongPress(event as never))),
    // React Native Web presses with the space bar only for buttons.
    onKeyUp: (event: KeyboardEvent) =>
      event.key === ' ' && role !== 'button' && event.target === event.currentTarget && onPress?.(event as never),
  };
  return (
    <Pressable
      role={role}
      {...props}
      {...webProps}
      className={`active:opacity-60 ${props.disabled ? 'opacity-50' : ''} ${className}`}
    />
  );
}
