import type { Post } from '@muster/contract';
import { Icon, Text, Touchable, View } from '@/components/ui';
import { useVote } from '@/hooks/hubs/useVote';
import { formatMoment } from '@/utils/dates';
import { countOf, joinDetails } from '@/utils/text';

interface OptionProps {
  label: string;
  isMine: boolean;
  isClosed: boolean;
  result?: { count: number; percent: number };
}

function OptionBar({ label, isMine, isClosed, result }: OptionProps) {
  return (
    <>
      {!isClosed && (
        <Icon name={isMine ? 'radio-button-checked' : 'radio-button-unchecked'} color={isMine ? 'link' : 'muted'} />
      )}
      <View className="flex-1 gap-1.5">
        <View className="flex-row items-end gap-3">
          <Text weight={isMine ? 'medium' : 'regular'} className="flex-1">
            {joinDetails(label, isClosed && isMine && 'Your vote')}
          </Text>
          {result && (
            <Text size="detail" tone="muted">
              {`${result.count.toLocaleString()} · ${result.percent}%`}
            </Text>
          )}
        </View>
        {(result || isClosed) && (
          <View className="h-2 overflow-hidden rounded-full bg-track">
            <View className="h-full rounded-full bg-accent" style={{ width: `${result?.percent ?? 0}%` }} />
          </View>
        )}
      </View>
    </>
  );
}

export function Survey({ post, now }: { post: Post; now: number }) {
  const { id, options, results, myVote, voteCount, closesAt } = post;
  const isClosed = closesAt !== null && Date.parse(closesAt) <= now;
  const vote = useVote(id);
  const advice = isClosed
    ? !results && 'Results are for those who voted'
    : results
      ? 'You can change your vote'
      : 'Vote to see the results';
  return (
    <View className="gap-1">
      <View role={isClosed ? undefined : 'radiogroup'} aria-label={isClosed ? undefined : 'Your vote'}>
        {options?.map((label, at) => {
          const count = results?.[at];
          const result = count === undefined ? undefined : { count, percent: Math.round((100 * count) / voteCount) };
          const bar = <OptionBar label={label} isMine={at === myVote} isClosed={isClosed} result={result} />;
          return isClosed ? (
            <View key={label} className="flex-row py-1.5">
              {bar}
            </View>
          ) : (
            <Touchable
              key={label}
              role="radio"
              aria-checked={at === myVote}
              onPress={() => !vote.isPending && vote.run(at)}
              className="min-h-11 flex-row items-center gap-3 py-1.5"
            >
              {bar}
            </Touchable>
          );
        })}
      </View>
      <Text size="detail" tone="muted">
        {joinDetails(
          countOf(voteCount, 'vote'),
          closesAt && `${isClosed ? 'Closed' : 'Closes'}: ${formatMoment(closesAt, now)}`,
          advice,
        )}
      </Text>
    </View>
  );
}
