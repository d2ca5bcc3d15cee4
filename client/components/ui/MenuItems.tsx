import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { View } from './View';

export interface MenuItem {
  label: string;
  icon: IconName;
  destructive?: boolean;
  onPress(): void;
}

export interface MenuProps {
  title: string;
  /** False entries are left out, so that an item can depend on a condition. */
  items: (MenuItem | false | null | undefined)[];
  onClose(): void;
}

export function MenuItems({ items, onClose }: Omit<MenuProps, 'title'>) {
  return (
    <View role="menu">
      {items.map(
        (item) =>
          item && (
            <Touchable
              key={item.label}
              role="menuitem"
              onPress={() => (onClose(), item.onPress())}
              className="min-h-12 flex-row items-center gap-4 rounded-xl px-2 web:hover:bg-card"
            >
              <Icon name={item.icon} color={item.destructive ? 'danger' : 'muted'} />
              <Text size="row" weight="regular" tone={item.destructive ? 'danger' : 'ink'} className="flex-1">
                {item.label}
              </Text>
            </Touchable>
          ),
      )}
    </View>
  );
}
