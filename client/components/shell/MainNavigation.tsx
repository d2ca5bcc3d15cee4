import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { router, usePathname } from 'expo-router';
import { ScrollView, View } from 'react-native';
import { CountBadge, Icon, Text, Touchable } from '@/components/ui';
import { useTabBadges } from '@/hooks/useTabBadges';
import { useWide } from '@/hooks/useWide';
import { MORE, useDestinations, type Destination } from './destinations';

/** Five tabs at the foot of a phone; a rail with every destination on a wide screen. */
export function MainNavigation({ navigation, insets }: BottomTabBarProps) {
  const wide = useWide();
  const destinations = useDestinations();
  const badges = useTabBadges();
  const [, section = '', detail] = usePathname().split('/');
  // A phone gives a detail screen its whole height.
  if (!wide && detail) return null;

  const underMore = destinations.some(({ name, place }) => name === section && place === 'more');
  const current = !wide && underMore ? MORE.name : section;

  function item({ name, label, icon, activeIcon = icon }: Destination) {
    const isCurrent = name === current;
    const count = badges[name] ?? 0;
    return (
      <Touchable
        key={name}
        role="link"
        aria-label={count > 0 ? `${label}, ${count}` : label}
        aria-current={isCurrent ? 'page' : undefined}
        onPress={() => (name === section && detail ? router.dismissTo(`/${name}`) : navigation.navigate(name))}
        className={`min-h-14 items-center justify-center gap-1 ${wide ? 'py-2.5 web:hover:bg-card' : 'flex-1'}`}
      >
        <View>
          <Icon name={isCurrent ? activeIcon : icon} size={26} colour={isCurrent ? 'link' : 'muted'} />
          <View className="absolute -top-1 left-4">
            <CountBadge count={count} />
          </View>
        </View>
        <Text size="label" tone={isCurrent ? 'link' : 'muted'} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </Touchable>
    );
  }

  return wide ? (
    <View role="navigation" className="w-24 bg-base" style={{ paddingTop: insets.top + 4 }}>
      <ScrollView>{destinations.map(item)}</ScrollView>
    </View>
  ) : (
    <View role="navigation" className="flex-row bg-base" style={{ paddingBottom: insets.bottom }}>
      {[...destinations.filter(({ place }) => place === 'tab'), MORE].map(item)}
    </View>
  );
}
