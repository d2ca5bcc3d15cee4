import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '@/theme';
import { Icon, IconButton, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { View } from './View';

interface FrameProps {
  label: string;
  error?: string;
  hint?: string;
}

/** A label above any control, with its error or hint below. */
export function FieldFrame({ label, error, hint, children }: FrameProps & { children: ReactNode }) {
  return (
    <View className="gap-1">
      <Text size="detail" tone="muted">
        {label}
      </Text>
      {children}
      {!!(error ?? hint) && (
        <Text role={error ? 'alert' : undefined} size="detail" tone={error ? 'danger' : 'muted'}>
          {error ?? hint}
        </Text>
      )}
    </View>
  );
}

type InputProps = TextInputProps & { ref?: Ref<TextInput>; leading?: ReactNode; trailing?: ReactNode };

/** A field with no label of its own. */
export function FilledInput({
  leading,
  trailing,
  invalid,
  pill,
  ...input
}: InputProps & { invalid?: boolean; pill?: boolean }) {
  const palette = usePalette();
  const [isFocused, setFocused] = useState(false);
  const border = invalid ? 'border-danger' : isFocused ? 'border-accent' : 'border-transparent';
  return (
    <View
      className={`flex-row items-center gap-2 border-2 bg-field ${pill ? 'rounded-full pl-4' : 'rounded-xl pl-3'} ${border} ${trailing ? '' : 'pr-3'}`}
    >
      {leading}
      <TextInput
        placeholderTextColor={palette.muted}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        aria-invalid={invalid}
        {...input}
        onFocus={(event) => (setFocused(true), input.onFocus?.(event))}
        onBlur={(event) => (setFocused(false), input.onBlur?.(event))}
        className={`min-w-0 flex-1 py-2.5 font-regular text-input text-ink web:outline-none ${input.multiline ? 'min-h-24' : leading || pill ? 'min-h-10' : 'min-h-11'}`}
      />
      {trailing}
    </View>
  );
}

export function TextField({ label, error, hint, ...input }: FrameProps & InputProps) {
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <FilledInput aria-label={label} invalid={!!error} {...input} />
    </FieldFrame>
  );
}

export function PasswordField(props: FrameProps & InputProps) {
  const [isShown, setShown] = useState(false);
  const toggle = (
    <IconButton
      name={isShown ? 'visibility-off' : 'visibility'}
      label={isShown ? 'Hide password' : 'Show password'}
      color="muted"
      onPress={() => setShown(!isShown)}
    />
  );
  return (
    <TextField autoCapitalize="none" autoCorrect={false} secureTextEntry={!isShown} trailing={toggle} {...props} />
  );
}

/** A field without a visible label. Its placeholder names it unless `label` does. */
export function SearchField({ icon = 'search', label, ...input }: InputProps & { icon?: IconName; label?: string }) {
  return (
    <FilledInput
      aria-label={label ?? input.placeholder}
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name={icon} size={20} />}
      {...input}
    />
  );
}

interface PickerProps extends FrameProps {
  value?: string | null;
  placeholder: string;
  icon?: IconName;
  onPress(): void;
  onClear?(): void;
}

/** Looks like a field, and opens a sheet to choose in. */
export function PickerField({ value, placeholder, icon = 'expand-more', onPress, onClear, ...frame }: PickerProps) {
  return (
    <FieldFrame {...frame}>
      <View
        className={`flex-row items-center rounded-xl border-2 bg-field ${frame.error ? 'border-danger' : 'border-transparent'}`}
      >
        <Touchable
          aria-label={`${frame.label}: ${value || placeholder}`}
          onPress={() => onPress()}
          className="min-h-11 flex-1 flex-row items-center gap-2 px-3"
        >
          <Text tone={value ? 'ink' : 'muted'} numberOfLines={1} className="flex-1">
            {value || placeholder}
          </Text>
          <Icon name={icon} size={20} />
        </Touchable>
        {!!value && onClear && (
          <IconButton name="close" size={20} color="muted" label={`Clear ${frame.label}`} onPress={onClear} />
        )}
      </View>
    </FieldFrame>
  );
}
