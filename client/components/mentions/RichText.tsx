import type { ComponentProps } from 'react';
import { Linking, Platform } from 'react-native';
import { Text } from '@/components/ui';
import { piecesOf, type Named } from '@/services/chat/richText';
import { toast } from '@/services/toast';

const opening = (url: string) =>
  Platform.OS === 'web'
    ? { href: url, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
    : { onPress: () => void Linking.openURL(url).catch(() => toast.problem('This link cannot be opened.')) };

interface Props extends ComponentProps<typeof Text> {
  text: string;
  /** The people whose "@Name" is drawn as a mention. */
  mentioned?: Named[];
}

/** What someone wrote, with its mentions marked and its http(s) addresses as links. Children follow the text. */
export function RichText({ text, mentioned = [], children, ...props }: Props) {
  return (
    <Text {...props}>
      {piecesOf(text, mentioned).map(({ text: piece, url, personId }, at) => {
        if (url)
          return (
            <Text key={at} role="link" size={props.size} tone="link" className="underline" {...opening(url)}>
              {piece}
            </Text>
          );
        return personId ? (
          <Text key={at} size={props.size} tone="link" weight="medium">
            {piece}
          </Text>
        ) : (
          piece
        );
      })}
      {children}
    </Text>
  );
}
