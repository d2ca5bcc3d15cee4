import type { ButtonHTMLAttributes, DOMAttributes } from 'react';
import { forgetLastTap, isSecondTap } from './secondTap';
import type { HoldableProps, TouchableProps } from './Touchable';

const HOLD_MS = 500;
const SLOP = 10;

// Two clicks with typing between them are not a double click.
window.addEventListener('input', forgetLastTap, true);
window.addEventListener('keydown', forgetLastTap, true);

/** There is one pointer to hold with, so the state is shared. */
let hold: { x: number; y: number; timer?: ReturnType<typeof setTimeout>; isLong?: boolean } | undefined;

/** A long press is a held pointer or a right-click. Safari on a phone sends no `contextmenu` for the former. */
function longPress(onLongPress: (() => void) | undefined): DOMAttributes<HTMLElement> | undefined {
  if (!onLongPress) return undefined;
  const release = () => clearTimeout(hold?.timer);
  return {
    onPointerDown({ clientX: x, clientY: y, button }) {
      release();
      const current = (hold = { x, y } as NonNullable<typeof hold>);
      if (button === 0) current.timer = setTimeout(() => ((current.isLong = true), onLongPress()), HOLD_MS);
    },
    onPointerMove: ({ clientX, clientY }) => hold && Math.hypot(clientX - hold.x, clientY - hold.y) > SLOP && release(),
    onPointerUp: release,
    onPointerLeave: release,
    onPointerCancel: release,
    onClickCapture(event) {
      if (hold?.isLong && event.detail > 0) event.stopPropagation();
      hold = undefined;
    },
    onContextMenu(event) {
      if (event.target instanceof HTMLAnchorElement) return release();
      event.preventDefault();
      release();
      // Android sends this during a hold that has already been answered.
      if (!hold?.isLong) onLongPress();
    },
  };
}

/** The browser's own button, which needs no script to be focused, pressed by keyboard or shown as pressed. */
export function Touchable({
  className = '',
  role = 'button',
  onPress,
  onLongPress,
  repeatable,
  ...props
}: TouchableProps) {
  return (
    <button
      type="button"
      role={role}
      {...(props as ButtonHTMLAttributes<HTMLButtonElement>)}
      {...longPress(onLongPress)}
      onClick={(event) => {
        event.stopPropagation();
        if (repeatable || event.detail === 0 || !isSecondTap(event.pageX, event.pageY)) onPress();
      }}
      className={`box touch-manipulation select-none ${props.disabled ? 'opacity-50' : 'active:opacity-60'} ${className}`}
    />
  );
}

export function Holdable({ className = '', onLongPress, children }: HoldableProps) {
  return (
    <div {...longPress(onLongPress)} className={`box [@media(pointer:coarse)]:select-none ${className}`}>
      {children}
    </div>
  );
}
