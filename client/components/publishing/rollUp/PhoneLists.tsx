import type { PublicationTotals } from '@muster/contract';
import type { ReactNode } from 'react';
import { TotalsBar } from '@/components/publishing/TotalsBar';
import {
  doerName,
  doneOfTotal,
  isTrouble,
  titleAndPlace,
  stateLabel,
  worstTrouble,
} from '@/components/publishing/wording';
import { Icon, Loaded, Text, Touchable, View } from '@/components/ui';
import { useGroupRollUp, usePersonRollUp, useRegionRollUp } from '@/hooks/publishing/useRollUp';
import type { RollUpView } from '@/hooks/publishing/useRollUpView';
import { useNow } from '@/hooks/useNow';
import { joinDetails } from '@/utils/text';
import { OutOfRange } from './Answer';
import { DayStrip } from './DayGrid';
import { emptyText } from './emptyText';
import { Nothing, Rows } from './Rows';
import { workRowOf, type WorkRow } from './workRow';

function Item({
  name,
  state,
  onPress,
  children,
}: {
  name: string;
  state: ReactNode;
  onPress(): void;
  children: ReactNode;
}) {
  return (
    <Touchable onPress={onPress} className="min-h-11 gap-1.5 py-2.5">
      <View className="flex-row items-center gap-2">
        <Text size="row" numberOfLines={2} className="flex-1">
          {name}
        </Text>
        <Text size="detail" tone="muted" className="max-w-[55%] text-right">
          {state}
        </Text>
        <Icon name="chevron-right" size={20} color="ink" />
      </View>
      {children}
    </Touchable>
  );
}

const Trouble = ({ text, tone = 'danger' }: { text: string; tone?: 'danger' | 'muted' }) => (
  <Text size="detail" tone={tone}>
    {text}
  </Text>
);

function TotalsItem({
  totals,
  children,
  ...item
}: {
  name: string;
  totals: PublicationTotals;
  onPress(): void;
  children?: ReactNode;
}) {
  const trouble = worstTrouble(totals);
  const state = (
    <>
      {trouble && <Trouble {...trouble} />}
      {`${trouble ? ' · ' : ''}${doneOfTotal(totals)}`}
    </>
  );
  return (
    <Item {...item} state={state}>
      <TotalsBar totals={totals} />
      {children}
    </Item>
  );
}

function WorkItem({ row, detail, children }: { row: WorkRow; detail?: string | null; children?: ReactNode }) {
  const { name, work, open } = row;
  const state = stateLabel(row, useNow());
  const facts = joinDetails(detail, work.reason?.text);
  return (
    <Item name={name} state={isTrouble(work) ? <Trouble text={state} /> : state} onPress={open}>
      {!!facts && (
        <Text size="detail" tone="muted" numberOfLines={3} className="-mt-1">
          {facts}
        </Text>
      )}
      <OutOfRange steps={work.checklist} />
      {children}
    </Item>
  );
}

export function RegionList({ slice, choose }: RollUpView) {
  return (
    <Loaded query={useRegionRollUp(slice)}>
      {({ items }) => (
        <View>
          {items.length === 0 && <Nothing text={emptyText(slice)} />}
          {items.map(({ id, name: given, totals }) => {
            const name = given ?? 'No region';
            return (
              <TotalsItem
                key={id}
                name={name}
                totals={totals}
                onPress={() => choose({ tab: 'sites', region: { id, name } })}
              />
            );
          })}
        </View>
      )}
    </Loaded>
  );
}

export function SiteList({ slice, choose, setTyped }: RollUpView) {
  const sites = useGroupRollUp(slice);
  const spansRegions = sites.items.some(({ regionId }) => regionId !== sites.items[0]!.regionId);
  return (
    <Rows query={sites} empty={emptyText(slice)}>
      {(row) =>
        row.work ? (
          <WorkItem
            key={row.id}
            row={workRowOf(row)}
            detail={joinDetails(spansRegions && row.region, doerName(row.work))}
          >
            <DayStrip row={row} />
          </WorkItem>
        ) : (
          <TotalsItem
            key={row.id}
            name={row.name}
            totals={row.totals}
            onPress={() => (setTyped(''), choose({ tab: 'people', group: row }))}
          >
            <DayStrip row={row} />
          </TotalsItem>
        )
      }
    </Rows>
  );
}

export function PeopleList({ slice }: RollUpView) {
  return (
    <Rows query={usePersonRollUp(slice)} empty={emptyText(slice)}>
      {(row) => <WorkItem key={row.id} row={workRowOf(row)} detail={titleAndPlace(row)} />}
    </Rows>
  );
}
