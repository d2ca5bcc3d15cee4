import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { router, usePathname } from 'expo-router';
import { ScrollView } from 'react-native';
import { CountBadge, Icon, Text, Touchable, View, type IconName } from '@/components/ui';
import { useTabBadges } from '@/hooks/shell/useTabBadges';
import { useMe } from '@/hooks/useMe';
import { useWide } from '@/hooks/useWide';
import { useIsSiteDevice } from '@/stores/siteDevice';
import { MORE, useDestinations, type Destination } from './destinations';
import { signOutWithWarning, useLeaveLabel } from './signOutWithWarning';
import { SwitchPersonBar } from './SwitchPersonBar';

interface ItemProps {
  role?: 'link';
  label: string;
  icon: IconName;
  isCurrent?: boolean;
  count?: number;
  onPress(): void;
}

function Item({ label, icon, isCurrent, count = 0, ...touchable }: ItemProps) {
  const tone = isCurrent ? 'link' : 'muted';
  return (
    <Touchable
      {...touchable}
      aria-label={count > 0 ? `${label}, ${count}` : label}
      aria-current={isCurrent ? 'page' : undefined}
      className={`min-h-14 items-center justify-center gap-1 ${useWide() ? 'py-2.5 web:hover:bg-card' : 'flex-1'}`}
    >
      <View>
        <Icon name={icon} size={26} color={tone} />
        <View className="absolute -top-1.5 left-[23px]">
          <CountBadge count={count} />
        </View>
      </View>
      <Text size="label" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Five tabs at the foot of a phone; a rail with every destination on a wide screen. */
export function MainNavigation(props: BottomTabBarProps) {
  const [, section = '', detail] = usePathname().split('/');
  // A phone gives a detail screen its whole height.
  return useWide() || !detail ? <Bar {...props} section={section} hasDetail={!!detail} /> : null;
}

function Bar({ navigation, insets, section, hasDetail }: BottomTabBarProps & { section: string; hasDetail: boolean }) {
  const wide = useWide();
  const destinations = useDestinations();
  const badges = useTabBadges();
  const me = useMe();
  const [isSiteDevice, leaveLabel] = [useIsSiteDevice(), useLeaveLabel()];
  const underMore = destinations.some(({ name, place }) => name === section && place === 'more');
  const current = !wide && underMore ? MORE.name : section;

  const item = ({ name, label, icon, activeIcon = icon }: Destination) => (
    <Item
      key={name}
      role="link"
      label={label}
      icon={name === current ? activeIcon : icon}
      isCurrent={name === current}
      count={badges[name]}
      onPress={() => (name === section && hasDetail ? router.dismissTo(`/${name}`) : navigation.navigate(name))}
    />
  );

  return wide ? (
    <View role="navigation" className="w-24 bg-base" style={{ paddingTop: insets.top + 4 }}>
      <ScrollView>{destinations.map(item)}</ScrollView>
      {isSiteDevice && (
        <Text size="label" numberOfLines={2} className="border-t border-hairline px-1 pt-2 text-center">
          {me.name}
        </Text>
      )}
      <Item label={leaveLabel} icon={isSiteDevice ? 'switch-account' : 'logout'} onPress={signOutWithWarning} />
    </View>
  ) : (
    <>
      {isSiteDevice && <SwitchPersonBar />}
      <View role="navigation" className="flex-row bg-base" style={{ paddingBottom: insets.bottom }}>
        {[...destinations.filter(({ place }) => place === 'tab'), MORE].map(item)}
      </View>
    </>
  );
}
