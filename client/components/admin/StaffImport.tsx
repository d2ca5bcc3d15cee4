import { STAFF_FIELDS, type DateOrder, type ImportPreview, type ImportReport } from '@muster/contract';
import { LineProblems } from '@/components/files/LineProblems';
import { SheetChooser } from '@/components/files/SheetChooser';
import {
  Button,
  Card,
  Chip,
  Notice,
  PageHeader,
  ProgressBar,
  Screen,
  ScrollBody,
  SwitchRow,
  Text,
  View,
} from '@/components/ui';
import { useStaffImport } from '@/hooks/admin/useStaffImport';
import { useOpen } from '@/hooks/useOpen';
import { useWide } from '@/hooks/useWide';
import { askToConfirm } from '@/stores/prompts';
import { countOf } from '@/utils/text';
import { ImportLines } from './ImportLines';
import { describeImport } from './wording';

const DATE_ORDERS = { dayFirst: 'Day first: 31/01', monthFirst: 'Month first: 01/31' };

function LoadingProgress({ fileName, fraction }: { fileName: string; fraction: number }) {
  return (
    <Card>
      <Text weight="medium">{fileName}</Text>
      <ProgressBar fraction={fraction} label="Importing" />
      <Text tone="muted">
        {fraction ? `Importing… ${Math.round(fraction * 100)}%. It goes on if you leave.` : 'Checking the file…'}
      </Text>
    </Card>
  );
}

function Outcome({ report, fileName, onRestart }: { report: ImportReport; fileName: string; onRestart(): void }) {
  const { open } = useOpen();
  return (
    <ScrollBody>
      <Notice variant="success" text={`Imported ${fileName}: ${describeImport(report)}.`} />
      {report.created > 0 && (
        <Text tone="muted">
          New people have no password yet. Unless they will use their work sign-in, select them in People to invite them
          or issue passwords.
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Open People"
          onPress={() => open(report.created > 0 ? '/admin/people?standing=none' : '/admin/people')}
        />
        <Button variant="secondary" label="Import another file" onPress={onRestart} />
      </View>
      <LineProblems problems={report.problems} fileName={fileName} />
      <LineProblems kind="note" problems={report.notes ?? []} fileName={fileName} />
    </ScrollBody>
  );
}

function confirmDisabling({ absent = 0, disabledByStatus }: ImportPreview) {
  const people = countOf(absent + disabledByStatus, 'person', 'people');
  const reasons = [
    absent > 0 && `Absent from the file: ${absent.toLocaleString()}.`,
    disabledByStatus > 0 && `Marked as having left: ${disabledByStatus.toLocaleString()}.`,
  ].filter(Boolean);
  const message = `${reasons.join(' ')} They are signed out at once. Their messages and tasks stay.`;
  return (
    reasons.length === 0 ||
    askToConfirm({ title: `Disable ${people}?`, message, action: `Disable ${people}`, destructive: true })
  );
}

export function StaffImport() {
  const { sheet, isWholeList, setWholeList, dates, load, progress, report, restart, reviewedCount, onReviewed } =
    useStaffImport();
  const wide = useWide();
  const { file, preview } = sheet;
  const changeCount = preview
    ? preview.created + preview.updated + (preview.absent ?? 0) + preview.sites.filter(({ isNew }) => !isNew).length
    : 0;

  return (
    <Screen header={<PageHeader title="Import staff" back="/admin" besideList />}>
      {report && file ? (
        <Outcome report={report} fileName={file.name} onRestart={restart} />
      ) : load.isPending ? (
        <ScrollBody>
          <LoadingProgress fileName={file!.name} fraction={progress} />
        </ScrollBody>
      ) : (
        <>
          <ScrollBody full={!!file}>
            {!file && (
              <Text tone="muted">
                Load an export from your HR system, Active Directory, Entra, Google Workspace or Okta. It needs a column
                for the e-mail address or employee ID, and one or two for the name. Sites, regions and managers are read
                too. Passwords and roles are never read.
              </Text>
            )}
            <SheetChooser sheet={sheet} fields={STAFF_FIELDS} />
            {dates.isAsked && (
              <View className="flex-row flex-wrap gap-x-2">
                {(Object.keys(DATE_ORDERS) as DateOrder[]).map((order) => (
                  <Chip
                    key={order}
                    label={DATE_ORDERS[order]}
                    selected={order === dates.order}
                    onPress={() => dates.setOrder(order)}
                  />
                ))}
              </View>
            )}
            {sheet.layout || isWholeList ? (
              <SwitchRow
                label="This file is the whole staff list"
                detail="Staff who are absent from it are disabled. You and external users never are."
                checked={isWholeList}
                onChange={setWholeList}
              />
            ) : null}
            {preview && file && <ImportLines preview={preview} fileName={file.name} onReviewed={onReviewed} />}
          </ScrollBody>
          {preview && (
            <View className={`flex-row items-center gap-3 border-t border-hairline py-3 ${wide ? 'px-6' : 'px-4'}`}>
              <Text role="status" tone="muted" className="flex-1">
                {reviewedCount > 0 && `Your reviews changed ${countOf(reviewedCount, 'account')}. `}
                {changeCount > 0 ? 'This file has not been loaded yet.' : 'This file changes nothing.'}
                {preview.problems.length > 0 && ` ${countOf(preview.problems.length, 'line')} will be left out.`}
              </Text>
              {changeCount > 0 && (
                <Button
                  label={`Import ${countOf(changeCount, 'change')}`}
                  disabled={sheet.isBusy}
                  onPress={async () => (await confirmDisabling(preview)) && load.run()}
                />
              )}
            </View>
          )}
        </>
      )}
    </Screen>
  );
}
