import type { SheetLayout } from '@muster/contract';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button, Card, Icon, Notice, PickerField, Row, SectionLabel, Sheet, Text, View } from '@/components/ui';
import type { SheetPreview } from '@/hooks/files/useSheetPreview';
import { useWide } from '@/hooks/useWide';
import { ApiError, messageOf } from '@/services/api';
import { usePalette } from '@/theme';
import { formatSize } from '@/utils/text';

interface Props {
  sheet: SheetPreview;
  /** The label of each field that a column can fill. */
  fields: Record<string, string>;
}

const NO_COLUMN = 'Not read';
const MAX_UNREAD_SHOWN = 5;

function ColumnFields({ sheet, fields, layout }: Props & { layout: SheetLayout }) {
  const [choosing, setChoosing] = useState<string>();
  const wide = useWide();
  const headingAt = (place: number | null | undefined) =>
    typeof place === 'number' ? layout.headings[place] || `Column ${place + 1}` : undefined;
  const [showsAll, setShowsAll] = useState(false);
  const read = Object.entries(fields).filter(([field]) => headingAt(layout.columns[field]));
  const unreadCount = Object.keys(fields).length - read.length;
  const hidesUnread = !showsAll && !sheet.error && unreadCount > MAX_UNREAD_SHOWN;
  const ignored = layout.headings.filter((heading, place) => heading && !Object.values(layout.columns).includes(place));
  return (
    <View className="flex-row flex-wrap items-end gap-x-3 gap-y-2">
      {(hidesUnread ? read : Object.entries(fields)).map(([field, label]) => (
        <View key={field} className={wide ? 'w-[196px]' : 'grow basis-36'}>
          <PickerField
            label={label}
            placeholder={NO_COLUMN}
            value={headingAt(layout.columns[field])}
            onPress={() => setChoosing(field)}
          />
        </View>
      ))}
      {hidesUnread && <Button variant="ghost" label={`${unreadCount} more fields`} onPress={() => setShowsAll(true)} />}
      {ignored.length > 0 && (
        <Text size="detail" tone="muted" className="w-full">
          Ignored columns: {ignored.join(', ')}.
        </Text>
      )}
      {choosing && (
        <Sheet title={`Column for ${fields[choosing]}`} onClose={() => setChoosing(undefined)}>
          <View role="radiogroup" className="-mx-4">
            {[null, ...layout.headings.keys()].map((place) => (
              <Row
                key={place ?? NO_COLUMN}
                role="radio"
                aria-checked={place === layout.columns[choosing]}
                title={headingAt(place) ?? NO_COLUMN}
                trailing={place === layout.columns[choosing] && <Icon name="check" color="link" />}
                onPress={() => (sheet.remap(choosing, place), setChoosing(undefined))}
              />
            ))}
          </View>
        </Sheet>
      )}
    </View>
  );
}

/** Chooses a spreadsheet, says why it cannot be read, and lets each field be read from another column. */
export function SheetChooser({ sheet, fields }: Props) {
  const { file, layout, error } = sheet;
  const { accent } = usePalette();
  if (!file) {
    return (
      <Card className="items-center py-8">
        <Icon name="upload-file" size={48} />
        <Text tone="muted" className="text-center">
          CSV, TSV or XLSX, up to 50 MB. You see a preview before anything changes.
        </Text>
        <Button label="Choose a file" onPress={sheet.choose} />
      </Card>
    );
  }
  return (
    <>
      <View className="flex-row items-center gap-3 rounded-xl bg-card py-2 pl-4 pr-1">
        {sheet.isBusy ? (
          <ActivityIndicator aria-label="Reading the file" color={accent} size={24} />
        ) : (
          <Icon name="table-chart" color="link" />
        )}
        <View className="flex-1">
          <Text weight="medium" numberOfLines={1}>
            {file.name}
          </Text>
          <Text size="detail" tone="muted">
            {sheet.isBusy ? 'Reading…' : formatSize(file.size ?? 0)}
          </Text>
        </View>
        <Button variant="ghost" label="Change file" onPress={sheet.choose} />
      </View>
      {!!error && <Notice text={messageOf(error)} />}
      {error instanceof ApiError && error.isTemporary && (
        <Button variant="secondary" label="Retry" className="self-start" onPress={sheet.refresh} />
      )}
      {layout && (
        <View className="gap-2">
          <SectionLabel>Columns</SectionLabel>
          <ColumnFields sheet={sheet} fields={fields} layout={layout} />
        </View>
      )}
    </>
  );
}
