import type { GroupRollUp, PersonRollUp, StepKind } from '@muster/contract';
import type { ComponentProps } from 'react';
import { ScrollView } from 'react-native';
import { isTrouble, placeWord, stateLabel, titleAndPlace } from '@/components/publishing/wording';
import { rangeLabel } from '@/components/tasks/wording';
import { Text, Touchable, View } from '@/components/ui';
import { useGroupRollUp, usePersonRollUp, type Slice } from '@/hooks/publishing/useRollUp';
import { useNow } from '@/hooks/useNow';
import { useWide } from '@/hooks/useWide';
import { Answer, answerTo } from './Answer';
import { emptyText } from './emptyText';
import { Rows } from './Rows';
import { workRowOf } from './workRow';

/** Readings come first, since they are what people compare. */
const WIDTHS: Record<StepKind, string> = {
  number: 'w-24 grow',
  text: 'w-56 grow',
  photo: 'w-24 grow',
  tick: 'w-28 grow',
};
const STATE = 'w-40';
const KINDS = Object.keys(WIDTHS);

type Query = ComponentProps<typeof Rows<GroupRollUp | PersonRollUp>>['query'];

function Table({ slice, query, heading }: { slice: Slice; query: Query; heading: string }) {
  const [wide, now] = [useWide(), useNow()];
  const first = wide ? 'w-56' : 'w-36';
  const steps = [...slice.publication.checklist].sort((a, b) => KINDS.indexOf(a.kind) - KINDS.indexOf(b.kind));
  return (
    <View className="overflow-hidden rounded-xl bg-card">
      <ScrollView horizontal tabIndex={0} contentContainerStyle={{ flexGrow: 1 }}>
        <View className="grow px-3">
          <View className="flex-row gap-3 py-3">
            <Text size="detail" weight="medium" tone="muted" className={`capitalize ${first}`}>
              {heading}
            </Text>
            {wide && (
              <Text size="detail" weight="medium" tone="muted" className={STATE}>
                State
              </Text>
            )}
            {steps.map((step) => (
              <View key={step.id} className={WIDTHS[step.kind]}>
                <Text size="detail" weight="medium" tone="muted" numberOfLines={2}>
                  {step.text}
                </Text>
                <Text size="label" weight="regular" tone="muted">
                  {rangeLabel(step)}
                </Text>
              </View>
            ))}
          </View>
          <Rows query={query} empty={emptyText(slice)}>
            {(row) => {
              const line = workRowOf(row);
              const { name, work, open } = line;
              const state = (
                <Text size={wide ? 'body' : 'detail'} tone={isTrouble(work) ? 'danger' : 'muted'}>
                  {stateLabel(line, now)}
                </Text>
              );
              return (
                <View key={row.id} className="flex-row items-center gap-3 border-t border-hairline">
                  <Touchable onPress={open} className={`min-h-11 justify-center py-1 ${first}`}>
                    <Text numberOfLines={2}>{name}</Text>
                    {'person' in row && (
                      <Text size="detail" tone="muted" numberOfLines={1}>
                        {titleAndPlace(row)}
                      </Text>
                    )}
                    {!wide && work.status !== 'done' && state}
                  </Touchable>
                  {wide && <View className={STATE}>{state}</View>}
                  {steps.map(({ id, kind }) => (
                    <View key={id} className={WIDTHS[kind]}>
                      <Answer step={answerTo(work, id)} />
                    </View>
                  ))}
                </View>
              );
            }}
          </Rows>
        </View>
      </ScrollView>
    </View>
  );
}

function ByPerson(slice: Slice) {
  return <Table slice={slice} heading="person" query={usePersonRollUp(slice)} />;
}

function ByPlace(slice: Slice) {
  return <Table slice={slice} heading={placeWord(slice.publication)} query={useGroupRollUp(slice)} />;
}

export const AnswersTable = (slice: Slice) =>
  slice.publication.groupMode === 'everyone' ? <ByPerson {...slice} /> : <ByPlace {...slice} />;
