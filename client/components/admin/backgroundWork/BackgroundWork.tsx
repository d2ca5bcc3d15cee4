import type { WorkSummary } from '@muster/contract';
import { Loaded, Notice, SectionLabel } from '@/components/ui';
import { useBackgroundWork } from '@/hooks/admin/useBackgroundWork';
import { TestMailCard } from './TestMailCard';
import { WorkCard } from './WorkCard';

const cardsFor = (items: WorkSummary[], personId?: string) =>
  items.map((work) => <WorkCard key={`${work.kind} ${work.state}`} work={work} personId={personId} />);

/** The overview's section on mail and other stored work. */
export function BackgroundWork() {
  return (
    <>
      <SectionLabel>Mail and background work</SectionLabel>
      <Loaded query={useBackgroundWork()}>
        {({ items, canMail }) => (
          <>
            {items.length === 0 && <Notice variant="success" text="Nothing has failed, and nothing is waiting." />}
            {cardsFor(items)}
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
