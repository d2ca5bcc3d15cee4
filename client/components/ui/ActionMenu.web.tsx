import { MenuItems, type MenuProps } from './MenuItems';
import { Sheet } from './Sheet';

/** In a browser the menu is a modal dialog, which holds keyboard focus and closes on Escape. */
export function ActionMenu({ title, ...menu }: MenuProps) {
  return (
    <Sheet title={title} onClose={menu.onClose}>
      <MenuItems {...menu} />
    </Sheet>
  );
}
