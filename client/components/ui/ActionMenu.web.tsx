import { useState, type KeyboardEvent } from 'react';
import { Modal, useWindowDimensions } from 'react-native';
import { useWide } from '@/hooks/useWide';
import { PaletteScope } from '@/theme';
import { MenuItems, type MenuProps } from './MenuItems';
import { isSecondTap } from './secondTap';
import { Sheet } from './Sheet';

const STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

/** Where the pointer last pressed, unless a key has been pressed since. */
let pressedAt: { x: number; y: number } | undefined;
window.addEventListener('pointerdown', ({ clientX: x, clientY: y }) => (pressedAt = { x, y }), true);
window.addEventListener('keydown', () => (pressedAt = undefined), true);

function moveFocus(event: KeyboardEvent<HTMLElement>) {
  const step = STEPS[event.key];
  if (!step) return;
  event.preventDefault();
  const items = Array.from(event.currentTarget.querySelectorAll('button'));
  items.at((items.indexOf(event.target as HTMLButtonElement) + step) % items.length)?.focus();
}

/** Opens at the pointer or the focused control, towards the middle of the window. */
function Popover({ title, items, onClose }: MenuProps) {
  const { width, height } = useWindowDimensions();
  const [{ x, y }] = useState(() => pressedAt ?? document.activeElement!.getBoundingClientRect());
  const place = {
    ...(x < width / 2 ? { left: x } : { right: width - x }),
    ...(y < height / 2 ? { top: y } : { bottom: height - y }),
    maxHeight: Math.max(y, height - y) - 8,
  };
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <PaletteScope>
        <div
          className="flex-1"
          onClick={({ pageX, pageY }) => isSecondTap(pageX, pageY) || onClose()}
          onContextMenu={(event) => (event.preventDefault(), onClose())}
        />
        <div
          onKeyDown={moveFocus}
          style={place}
          className="absolute w-72 overflow-y-auto rounded-xl border border-track bg-base p-1.5 shadow-lg"
        >
          <MenuItems items={items} onClose={onClose} />
        </div>
      </PaletteScope>
    </Modal>
  );
}

/** In a browser the menu is modal, so it holds keyboard focus and closes on Escape. */
export function ActionMenu(menu: MenuProps) {
  if (useWide()) return <Popover {...menu} />;
  return (
    <Sheet title={menu.title} onClose={menu.onClose}>
      <MenuItems items={menu.items} onClose={menu.onClose} />
    </Sheet>
  );
}
