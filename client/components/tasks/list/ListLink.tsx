import { Icon, Text, Touchable, type IconName } from '@/components/ui';
import { useOpen, type AppPath } from '@/hooks/useOpen';

/** A row above the list that leads to something that waits for the person. */
export function ListLink({ icon, label, path }: { icon: IconName; label: string; path: AppPath }) {
  const { open } = useOpen();
  return (
    <Touchable
      onPress={() => open(path)}
      className="mx-4 mt-2.5 min-h-11 flex-row items-center gap-2.5 rounded-xl bg-card px-3 web:hover:bg-field"
    >
      <Icon name={icon} size={22} color="link" />
      <Text weight="medium" className="flex-1">
        {label}
      </Text>
      <Icon name="chevron-right" size={22} color="ink" />
    </Touchable>
  );
}
