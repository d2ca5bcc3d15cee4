import { Icon, Text, Touchable } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { signOut } from '@/services/session/session';

/** Above a site device's tabs. It says whose they are, so that nobody works under the last person's name. */
export function SwitchPersonBar() {
  return (
    <Touchable
      aria-label={`Switch person, signed in as ${useMe().name}`}
      onPress={() => void signOut()}
      className="min-h-11 flex-row items-center gap-2 border-t border-hairline bg-base px-4"
    >
      <Text tone="muted" numberOfLines={1} className="flex-1">
        {useMe().name}
      </Text>
      <Icon name="switch-account" size={20} color="link" />
      <Text weight="medium" tone="link">
        Switch person
      </Text>
    </Touchable>
  );
}
