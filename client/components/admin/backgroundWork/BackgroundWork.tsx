import type { WorkSummary } from '@muster/contract';
import { Loaded, Notice, SectionLabel } from '@/components/ui';
import { useBackgroundWork } from '@/hooks/admin/useBackgroundWork';
import { TestMailCard } from './TestMailCard';
import { WorkCard } from './WorkCard';

const cardsFor = (items: WorkSummary[], personId?: string) =>
  items.map((work) => <WorkCard key={`${work.kind} ${work.state}`} work={work} personId={personId} />);

/** For the top of the overview. It draws nothing while all is well. */
export function FailedWork() {
  const failed = useBackgroundWork().data?.items.filter(({ state }) => state !== 'waiting') ?? [];
  if (failed.length === 0) return null;
  return (
    <>
      <SectionLabel>Failed work</SectionLabel>
      {cardsFor(failed)}
    </>
  );
}

/** The overview's section on waiting work and the mail relay. */
export function BackgroundWork() {
  return (
    <>
      <SectionLabel>Mail and background work</SectionLabel>
      <Loaded query={useBackgroundWork()}>
        {({ items, canMail }) => (
          <>
            {items.length === 0 && <Notice variant="success" text="Nothing has failed, and nothing is waiting." />}
            {cardsFor(items.filter(({ state }) => state === 'waiting'))}
            {canMail ? (
              <TestMailCard />
            ) : (
              <Notice
                variant="info"
                text="This server sends no mail. To turn it on, set MUSTER_SMTP_URL and restart it."
              />
            )}
          </>
        )}
      </Loaded>
    </>
  );
}

/** What has not reached one person yet. It draws nothing while all is well. */
export function PersonBackgroundWork({ personId }: { personId: string }) {
  return <>{cardsFor(useBackgroundWork(personId).data?.items ?? [], personId)}</>;
}
