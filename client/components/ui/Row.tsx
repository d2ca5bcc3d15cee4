import type { ReactNode } from 'react';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { View } from './View';

interface Props extends Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-label' | 'onLongPress'> {
  title: string;
  /** Beside the title, such as the External badge. */
  titleExtra?: ReactNode;
  subtitle?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A control of its own at the end, outside the row's pressable area. */
  action?: ReactNode;
  /** Marks the row whose detail is open beside the list. */
  selected?: boolean;
  onPress?(): void;
}

export function Row({
  title,
  titleExtra,
  subtitle,
  leading,
  trailing,
  action,
  selected,
  onPress,
  ...pressable
}: Props) {
  const layout = 'min-h-12 flex-1 flex-row items-center gap-3 px-4 py-2.5';
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text size="row" numberOfLines={1} className="shrink">
            {title}
          </Text>
          {titleExtra}
        </View>
        {typeof subtitle === 'string'
          ? subtitle !== '' && (
              <Text tone="muted" numberOfLines={1}>
                {subtitle}
              </Text>
            )
          : subtitle}
      </View>
      {trailing}
    </>
  );
  return (
    <View
      className={`flex-row items-center ${action ? 'pr-2' : ''} ${selected ? 'bg-field' : onPress ? 'web:hover:bg-card' : ''}`}
    >
      {onPress ? (
        <Touchable {...pressable} aria-current={selected || undefined} onPress={() => onPress()} className={layout}>
          {content}
        </Touchable>
      ) : (
        <View className={layout}>{content}</View>
      )}
      {action}
    </View>
  );
}
