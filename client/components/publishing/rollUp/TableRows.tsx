import type { Publication, PublicationTotals } from '@muster/contract';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { TotalsBar } from '@/components/publishing/TotalsBar';
import { doneOfTotal, isTrouble, stateLabel, worstTrouble } from '@/components/publishing/wording';
import { Icon, Text, Touchable, View } from '@/components/ui';
import { useRoomForList } from '@/hooks/tasks/useRoomForList';
import { useNow } from '@/hooks/useNow';
import { Answer, answerTo, OutOfRange } from './Answer';
import type { WorkRow } from './workRow';

const INDENTS = ['', 'pl-7', 'pl-14'];
const NAME = 'w-[220px] flex-row items-center gap-1';
const STATE = 'w-[132px]';
const ANSWER = 'w-[76px]';
const HISTORY = 'w-[182px]';
const LINE = 'flex-row items-center gap-3 border-t border-hairline px-2';
const PRESSABLE = 'min-h-11 flex-1 flex-row items-center gap-3';

/** Pixels that the rest of the window and the other columns need, and that one more answer takes. */
const ROOM = { always: 690, list: 320, history: 194, answer: 88 };

/** The readings and the photo that fit beside the other columns. The Answers table has them all. */
function useAnswerColumns({ checklist, repeat }: Publication) {
  const [{ width }, hasList] = [useWindowDimensions(), useRoomForList()];
  const spare = width - ROOM.always - (hasList ? ROOM.list : 0) - (repeat ? ROOM.history : 0);
  const readings = checklist.filter(({ kind }) => kind === 'number');
  const photo = checklist.filter(({ kind }) => kind === 'photo').slice(0, 1);
  return [...readings, ...photo].slice(0, Math.max(0, Math.floor(spare / ROOM.answer)));
}

const Heading = ({ text, className }: { text: string; className: string }) => (
  <Text size="detail" weight="medium" tone="muted" numberOfLines={1} className={className}>
    {text}
  </Text>
);

interface HeadingsProps {
  publication: Publication;
  name: string;
  detail: string;
  history?: string;
}

export function Headings({ publication, name, detail, history }: HeadingsProps) {
  return (
    <View className="flex-row gap-3 px-2 py-3">
      <Heading text={name} className="w-[220px]" />
      <Heading text="State" className={STATE} />
      <Heading text={detail} className="flex-1" />
      {useAnswerColumns(publication).map(({ id, kind, text }) => (
        <Heading key={id} text={kind === 'photo' ? 'Photo' : text} className={ANSWER} />
      ))}
      {!!history && <Heading text={history} className={HISTORY} />}
    </View>
  );
}

interface LineProps {
  depth: number;
  /** The last column, in a table that has it. */
  history?: ReactNode;
}

interface TotalsProps extends LineProps {
  name: string;
  totals: PublicationTotals;
  isOpen: boolean;
  onToggle(): void;
}

/** A region, or a site where each person does it. It opens to the rows beneath it. */
export function TotalsLine({ name, totals, depth, history, isOpen, onToggle }: TotalsProps) {
  const trouble = worstTrouble(totals);
  return (
    <View className={`${LINE} web:hover:bg-field`}>
      <Touchable aria-expanded={isOpen} onPress={onToggle} className={PRESSABLE}>
        <View className={`${NAME} ${INDENTS[depth]}`}>
          <Icon name={isOpen ? 'expand-more' : 'chevron-right'} size={22} color="ink" />
          <Text weight={depth === 0 ? 'medium' : 'regular'} numberOfLines={1} className="shrink">
            {name}
          </Text>
        </View>
        <Text className={STATE}>{doneOfTotal(totals)}</Text>
        <View className="flex-1">
          <TotalsBar totals={totals} />
        </View>
        <Text size="detail" tone={trouble?.tone} className="w-[120px]">
          {trouble?.text}
        </Text>
      </Touchable>
      {!!history && <View className={HISTORY}>{history}</View>}
    </View>
  );
}

interface WorkProps extends LineProps {
  publication: Publication;
  row: WorkRow;
  detail?: string;
  commentCount?: number;
}

export function WorkLine({ publication, row, detail, commentCount = 0, depth, history }: WorkProps) {
  const { name, work, open } = row;
  const columns = useAnswerColumns(publication);
  return (
    <View className={`${LINE} web:hover:bg-field`}>
      <Touchable onPress={open} className={PRESSABLE}>
        <View className={`${NAME} ${INDENTS[depth]}`}>
          <Text numberOfLines={2} className="shrink">
            {name}
          </Text>
          {commentCount > 0 && (
            <View role="img" aria-label="Has comments">
              <Icon name="chat-bubble-outline" size={15} />
            </View>
          )}
        </View>
        <Text tone={isTrouble(work) ? 'danger' : 'ink'} className={STATE}>
          {stateLabel(row, useNow())}
        </Text>
        <View className="flex-1 py-1">
          {!!detail && <Text numberOfLines={1}>{detail}</Text>}
          {!!work.reason && (
            <Text size="detail" tone="muted" numberOfLines={2}>
              {work.reason.text}
            </Text>
          )}
          <OutOfRange steps={work.checklist.filter(({ id }) => !columns.some((column) => column.id === id))} />
        </View>
      </Touchable>
      {columns.map(({ id }) => (
        <View key={id} className={ANSWER}>
          <Answer step={answerTo(work, id)} />
        </View>
      ))}
      {!!history && <View className={HISTORY}>{history}</View>}
    </View>
  );
}
