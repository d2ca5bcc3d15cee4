import type { ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack, type AppPath } from '@/hooks/useOpen';
import { useWide } from '@/hooks/useWide';
import { ConnectionBanner } from './ConnectionBanner';
import { IconButton } from './Icon';
import { KeyboardRoom } from './KeyboardRoom';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { View } from './View';

interface ScreenProps {
  header: ReactNode;
  /** A tab's list, which stands beside the detail on a wide screen. */
  list?: boolean;
  children: ReactNode;
}

/** A header, the Offline banner, and content that stays clear of the keyboard. */
export function Screen({ header, list, children }: ScreenProps) {
  const wide = useWide();
  return (
    <View className={`flex-1 ${wide && !list ? 'bg-base' : 'bg-page'}`}>
      <KeyboardRoom>
        {header}
        {!wide && <ConnectionBanner className="mb-2" />}
        {children}
      </KeyboardRoom>
    </View>
  );
}

interface HeaderProps {
  title?: string;
  /** Where Back leads after a deep link. */
  back: AppPath;
  /** The screen opens straight from a list or the rail, so on a wide screen it needs no Back. */
  besideList?: boolean;
  leading?: ReactNode;
  /** A small line under the title. */
  subtitle?: string;
  /** Makes the title a link to more about what it names. */
  onTitlePress?(): void;
  /** The grey ground of a chat's header. */
  tinted?: boolean;
  /** Buttons at the right. */
  children?: ReactNode;
}

export function PageHeader({
  title,
  back,
  besideList,
  leading,
  subtitle,
  onTitlePress,
  tinted,
  children,
}: HeaderProps) {
  const { top } = useSafeAreaInsets();
  const showsBack = !(useWide() && besideList);
  const layout = 'min-h-11 flex-1 flex-row items-center gap-3 pr-1';
  const heading = (
    <>
      {leading}
      {!!title && (
        <View className="shrink">
          <Text role="heading" size={tinted ? 'row' : 'header'} numberOfLines={1}>
            {title}
          </Text>
          {!!subtitle && (
            <Text size="detail" tone="muted" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
      )}
    </>
  );
  return (
    <View className={tinted ? 'bg-field' : ''} style={{ paddingTop: top }}>
      <View className={`min-h-[60px] flex-row items-center pr-2 ${showsBack ? 'pl-1' : 'pl-6'}`}>
        {showsBack && <IconButton name="arrow-back" label="Back" onPress={() => goBack(back)} />}
        {onTitlePress ? (
          <Touchable role="link" onPress={onTitlePress} className={layout}>
            {heading}
          </Touchable>
        ) : (
          <View className={layout}>{heading}</View>
        )}
        {children}
      </View>
    </View>
  );
}

/** Fills a screen with content that holds a list of its own, in a column of readable width. */
export function ColumnBody({ children }: { children: ReactNode }) {
  return <View className={`w-full max-w-[720px] flex-1 ${useWide() ? 'px-2' : ''}`}>{children}</View>;
}

/** Scrolling content with the standard margins, in a column of readable width unless it is `full`. */
export function ScrollBody({ children, full, ref }: { children: ReactNode; full?: boolean; ref?: Ref<ScrollView> }) {
  const { bottom } = useSafeAreaInsets();
  const wide = useWide();
  return (
    <ScrollView ref={ref} keyboardShouldPersistTaps="handled" tabIndex={0} className="flex-1 web:outline-none">
      <View
        className={`w-full gap-4 pt-1 ${wide ? 'px-6' : 'px-4'} ${full ? '' : 'max-w-[720px]'}`}
        style={{ paddingBottom: 24 + bottom }}
      >
        {children}
      </View>
    </ScrollView>
  );
}
