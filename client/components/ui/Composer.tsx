import { useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAtDesk } from '@/hooks/useWide';
import { usePalette } from '@/theme';
import { isComposingKey } from '@/utils/keys';
import { IconButton } from './Icon';
import { useIsKeyboardShown } from './KeyboardRoom';
import { Text } from './Text';
import { View } from './View';

interface Props extends Pick<TextInputProps, 'selection' | 'onKeyPress' | 'autoFocus'> {
  value: string;
  onChangeText(text: string): void;
  /** Also the field's label. */
  placeholder: string;
  maxLength: number;
  onSend(): void;
  /** Whether there is something to send. By default, any text. */
  ready?: boolean;
  /** Before the field, such as an attach button. */
  leading?: ReactNode;
  /** Above the field, such as a quote or suggestions. */
  children?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A longer placeholder would wrap on a phone, and make the empty field taller. */
const PLACEHOLDER_FITS = 28;
const shortened = (text: string) => {
  const characters = [...text];
  return characters.length > PLACEHOLDER_FITS ? `${characters.slice(0, PLACEHOLDER_FITS - 1).join('')}…` : text;
};

/** The pill at the foot of a chat or a thread of comments. With a keyboard, Enter sends and Shift+Enter breaks the line. */
export function Composer({ onSend, maxLength, ready, leading, children, onKeyPress, ...input }: Props) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  // Not the focus: a field keeps that when Android's Back has hidden the keyboard.
  const isKeyboardShown = useIsKeyboardShown();
  const entersSend = useAtDesk();
  const [isFocused, setFocused] = useState(false);
  // Pasted text is never cut short: it stays, and cannot be sent until it fits.
  const excess = input.value.trim().length - maxLength;
  const canSend = (ready ?? input.value.trim() !== '') && excess <= 0;

  const handleKey: TextInputProps['onKeyPress'] = (event) => {
    onKeyPress?.(event);
    const pressed = event.nativeEvent as unknown as KeyboardEvent;
    if (
      !entersSend ||
      pressed.key !== 'Enter' ||
      pressed.shiftKey ||
      isComposingKey(pressed) ||
      event.isDefaultPrevented()
    )
      return;
    event.preventDefault();
    if (canSend) onSend();
  };

  return (
    <View className="bg-field px-2 pt-2" style={{ paddingBottom: 8 + (isKeyboardShown ? 0 : insets.bottom) }}>
      {children}
      {excess > 0 && (
        <Text role="alert" size="detail" tone="danger" className="px-3 pb-1">
          {excess.toLocaleString()} over the limit of {maxLength.toLocaleString()} characters
        </Text>
      )}
      <View className={`flex-row items-end gap-1 ${leading ? '' : 'pl-2'}`}>
        {leading}
        <TextInput
          multiline
          aria-label={input.placeholder}
          placeholderTextColor={palette.muted}
          onKeyPress={handleKey}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          {...(Platform.OS === 'web' && { rows: 1 })}
          {...input}
          placeholder={entersSend ? input.placeholder : shortened(input.placeholder)}
          className={`max-h-36 min-h-11 min-w-0 flex-1 rounded-[20px] border bg-base px-4 py-2.5 font-regular text-input text-ink web:outline-none web:[field-sizing:content] ${isFocused ? 'border-accent' : 'border-transparent'}`}
        />
        <IconButton name="send" label="Send" color="link" disabled={!canSend} onPress={onSend} />
      </View>
    </View>
  );
}
