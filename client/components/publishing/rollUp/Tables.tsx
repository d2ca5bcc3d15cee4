import { NO_PLACE, type GroupRollUp, type RegionRollUp } from '@muster/contract';
import { useState } from 'react';
import { doerName, titleAndPlace, placeWord } from '@/components/publishing/wording';
import { onTimeRate } from '@/components/tasks/wording';
import { Loaded, Text, View } from '@/components/ui';
import { GRID_DAYS, useGroupRollUp, usePersonRollUp, useRegionRollUp, type Slice } from '@/hooks/publishing/useRollUp';
import { joinDetails } from '@/utils/text';
import { DayGrid } from './DayGrid';
import { emptyText } from './emptyText';
import { Nothing, Rows } from './Rows';
import { Headings, TotalsLine, WorkLine } from './TableRows';
import { workRowOf } from './workRow';

const CARD = 'rounded-xl bg-card px-3';
/** Regions start open while their rows are no more than this, so that the other regions stay in sight. */
const OPEN_ROWS = 12;

type Nested = Slice & { depth: number; days: string[] };

function PeopleOfSite({ depth, days, ...slice }: Nested) {
  return (
    <Rows query={usePersonRollUp(slice)} empty={emptyText(slice)}>
      {(row) => (
        <WorkLine
          key={row.id}
          publication={slice.publication}
          row={workRowOf(row)}
          detail={joinDetails(row.title, row.hasLeft && 'has left')}
          depth={depth}
          history={days.length > 0 && <View />}
        />
      )}
    </Rows>
  );
}

function SiteLine({ row, isAlone, ...nested }: Nested & { row: GroupRollUp; isAlone: boolean }) {
  const { publication, filter, depth, days } = nested;
  const [isOpen = isAlone, setOpen] = useState<boolean>();
  const line = { depth, history: days.length > 0 && <DayGrid row={row} days={days} /> };
  if (row.work) {
    const detail = doerName(row.work) ?? (row.work.state === 'missed' ? 'Nobody' : 'Nobody yet');
    return (
      <WorkLine
        {...line}
        publication={publication}
        row={workRowOf(row)}
        detail={detail}
        commentCount={row.commentCount}
      />
    );
  }
  return (
    <>
      <TotalsLine {...line} name={row.name} totals={row.totals} isOpen={isOpen} onToggle={() => setOpen(!isOpen)} />
      {isOpen && <PeopleOfSite {...nested} filter={{ ...filter, groupId: row.id, q: undefined }} depth={depth + 1} />}
    </>
  );
}

function SiteLines(nested: Nested) {
  const sites = useGroupRollUp(nested);
  return (
    <Rows query={sites}>
      {(row) => <SiteLine key={row.id} {...nested} row={row} isAlone={sites.items.length === 1} />}
    </Rows>
  );
}

function RegionLines({
  region,
  startsOpen,
  days,
  ...slice
}: Slice & { region: RegionRollUp; startsOpen: boolean; days: string[] }) {
  const [isOpen = startsOpen, setOpen] = useState<boolean>();
  const { onTime, total } = region.history;
  return (
    <>
      <TotalsLine
        depth={0}
        name={region.name ?? 'No region'}
        totals={region.totals}
        isOpen={isOpen}
        onToggle={() => setOpen(!isOpen)}
        history={
          days.length > 0 && (
            <Text size="detail" tone="muted">
              {total > 0 && `${onTimeRate(onTime, total - onTime)} on time`}
            </Text>
          )
        }
      />
      {isOpen && <SiteLines {...slice} filter={{ ...slice.filter, regionId: region.id }} depth={1} days={days} />}
    </>
  );
}

/** Regions, which open to their sites, which open to their people where each person does it. */
export function SitesTable(slice: Slice) {
  const { publication, filter } = slice;
  const query = useRegionRollUp(slice);
  return (
    <Loaded query={query}>
      {({ items: regions, days }) => {
        const hasRegions = regions.some(({ id }) => id !== NO_PLACE);
        const areFew = regions.reduce((sum, { totals }) => sum + totals[filter.show], 0) <= OPEN_ROWS;
        const opensFirst = regions.length === 1 || (regions[0]?.totals[filter.show] ?? 0) <= OPEN_ROWS;
        return (
          <View className={CARD}>
            <Headings
              publication={publication}
              name={hasRegions ? 'Region and site' : placeWord(publication) === 'site' ? 'Site' : 'Group'}
              detail={publication.groupMode === 'anyone' ? 'By' : ''}
              history={days.length > 0 ? `Last ${GRID_DAYS} ${isDaily(slice) ? 'days' : 'times'}` : undefined}
            />
            {regions.length === 0 ? (
              <Nothing text={emptyText(slice)} />
            ) : hasRegions ? (
              regions.map((region, at) => (
                <RegionLines
                  key={region.id}
                  {...slice}
                  region={region}
                  days={days}
                  startsOpen={(at === 0 && opensFirst) || areFew || !!filter.q}
                />
              ))
            ) : (
              <SiteLines {...slice} depth={0} days={days} />
            )}
          </View>
        );
      }}
    </Loaded>
  );
}

const isDaily = ({ publication: { repeat } }: Slice) => repeat?.every === 'day' && (repeat.interval ?? 1) === 1;

export function PeopleTable(slice: Slice) {
  const { publication } = slice;
  return (
    <View className={CARD}>
      <Headings
        publication={publication}
        name="Person"
        detail={`${placeWord(publication) === 'site' ? 'Site' : 'Group'} and title`}
      />
      <Rows query={usePersonRollUp(slice)} empty={emptyText(slice)}>
        {(row) => (
          <WorkLine key={row.id} publication={publication} row={workRowOf(row)} detail={titleAndPlace(row)} depth={0} />
        )}
      </Rows>
    </View>
  );
}
