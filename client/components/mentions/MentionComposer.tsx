import { useImperativeHandle, useRef, useState, type ComponentProps } from 'react';
import { Platform, ScrollView, type TextInput, type TextInputProps } from 'react-native';
import { ExternalBadge } from '@/components/directory/PersonRow';
import { Avatar, Composer, Text, Touchable } from '@/components/ui';
import { useMentionSuggestions, type Mentionable } from '@/hooks/chat/useMentionSuggestions';
import { caretAfterEdit, nameBeingTyped, withMention, type MentionDraft, type Named } from '@/services/chat/richText';
import { isComposingKey } from '@/utils/keys';

interface Props extends Omit<ComponentProps<typeof Composer>, 'value' | 'onChangeText'>, Mentionable {
  draft: MentionDraft;
  onChange(draft: MentionDraft): void;
}

/** A `Composer` that suggests people after "@". Arrow keys move among them, Enter or Tab chooses and Escape closes. */
export function MentionComposer({ draft, onChange, groupId, people, children, onKeyPress, ref, ...composer }: Props) {
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current!, []);
  const [lastEdit, setLastEdit] = useState<{ text: string; caret: number; place: number }>();
  const typing = lastEdit?.text === draft.text ? lastEdit : undefined;
  const suggestions = useMentionSuggestions(typing && nameBeingTyped(draft.text, typing.caret), { groupId, people });
  const active = suggestions.at((typing?.place ?? 0) % suggestions.length);

  function type(text: string) {
    setLastEdit({ text, caret: caretAfterEdit(draft.text, text), place: 0 });
    onChange({ ...draft, text });
  }

  function choose(person: Named) {
    onChange(withMention(draft, typing!.caret, person));
    setLastEdit(undefined);
    input.current?.focus();
  }

  const handleKey: TextInputProps['onKeyPress'] = (event) => {
    if (!typing || !active || Platform.OS !== 'web') return onKeyPress?.(event);
    const pressed = event.nativeEvent as unknown as KeyboardEvent;
    if (isComposingKey(pressed)) return;
    const { key } = pressed;
    if (key === 'ArrowDown' || key === 'ArrowUp')
      setLastEdit({ ...typing, place: typing.place + (key === 'ArrowDown' ? 1 : -1) });
    else if (key === 'Enter' || key === 'Tab') choose(active);
    else if (key === 'Escape') setLastEdit(undefined);
    else return;
    event.preventDefault();
  };

  return (
    <Composer {...composer} ref={input} value={draft.text} onChangeText={type} onKeyPress={handleKey}>
      {suggestions.length > 0 && (
        <ScrollView keyboardShouldPersistTaps="always" className="mb-2 max-h-56 grow-0 rounded-xl bg-base">
          {suggestions.map((person) => (
            <Touchable
              key={person.id}
              aria-label={`Mention ${person.name}`}
              aria-current={person === active || undefined}
              onPress={() => choose(person)}
              className={`min-h-11 flex-row items-center gap-2 px-3 web:hover:bg-card ${person === active ? 'bg-card' : ''}`}
            >
              <Avatar of={person} size={28} />
              <Text weight="medium" numberOfLines={1} className="shrink">
                {person.name}
              </Text>
              <ExternalBadge person={person} />
              <Text size="detail" tone="muted" numberOfLines={1} className="flex-1">
                {person.title}
              </Text>
            </Touchable>
          ))}
        </ScrollView>
      )}
      {children}
    </Composer>
  );
}
