import type { Attachment, DateRange, FieldDef } from '@muster/contract';
import { useEffect, useState } from 'react';
import { AttachButton, UploadList } from '@/components/files/AttachButton';
import { DateField, FieldFrame, Icon, PickerField, Sheet, Text, TextField, Touchable, View } from '@/components/ui';
import { useUploads } from '@/hooks/files/useUploads';
import type { Entry } from '@/services/forms/entries';
import { NUMBER_KEYS } from '@/utils/numbers';

interface Control<Value> {
  label: string;
  error?: string;
  value: Value;
  onChange(value?: Value): void;
}

function ChoiceField({ options, onChange, ...frame }: Control<string> & { options: string[] }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <PickerField {...frame} placeholder="Choose" onPress={() => setOpen(true)} onClear={() => onChange()} />
      {isOpen && (
        <Sheet title={frame.label} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={frame.label}>
            {options.map((option) => (
              <Touchable
                key={option}
                role="radio"
                aria-checked={option === frame.value}
                onPress={() => (onChange(option), setOpen(false))}
                className="min-h-11 flex-row items-center gap-3 py-1"
              >
                {option === frame.value ? (
                  <Icon name="radio-button-checked" color="link" />
                ) : (
                  <Icon name="radio-button-unchecked" />
                )}
                <Text className="flex-1">{option}</Text>
              </Touchable>
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

function FilesField({
  value,
  onChange,
  listName,
  isBusy,
  onBusy,
  ...frame
}: Control<Attachment[]> & Pick<Props, 'listName' | 'isBusy' | 'onBusy'>) {
  const uploads = useUploads(listName, value);
  useEffect(() => {
    if (uploads.isBusy !== isBusy) onBusy(uploads.isBusy);
    if (uploads.fileIds.join() !== value.map(({ fileId }) => fileId).join()) onChange(uploads.attachments);
  });
  return (
    <FieldFrame {...frame}>
      <UploadList uploads={uploads} />
      <AttachButton uploads={uploads} label="Attach a file" />
    </FieldFrame>
  );
}

interface Props {
  field: FieldDef;
  entry?: Entry;
  errors: Record<string, string | undefined>;
  onChange(entry?: Entry): void;
  /** Tells its files from those of other fields and forms. */
  listName: string;
  /** Whether a file is still on its way. */
  isBusy: boolean;
  onBusy(isBusy: boolean): void;
}

export function AnswerField({ field, entry, errors, onChange, ...upload }: Props) {
  const labelWith = (part = '') => `${field.label}${part}${field.required ? '' : ' (optional)'}`;
  const frame = { label: labelWith(), error: errors[field.key] };
  const text = typeof entry === 'string' ? entry : '';
  switch (field.type) {
    case 'text':
      return <TextField multiline {...frame} value={text} onChangeText={onChange} />;
    case 'number':
      return <TextField {...frame} {...NUMBER_KEYS} value={text} onChangeText={onChange} />;
    case 'date':
      return <DateField {...frame} value={text || null} onChange={(day) => onChange(day ?? undefined)} />;
    case 'dateRange': {
      const range = (entry ?? {}) as DateRange;
      return (['start', 'end'] as const).map((edge) => (
        <DateField
          key={edge}
          label={labelWith(`, ${edge}`)}
          error={frame.error ?? errors[`${field.key}.${edge}`]}
          value={range[edge] ?? null}
          opensAt={range.start}
          onChange={(day) => onChange({ ...range, [edge]: day ?? undefined })}
        />
      ));
    }
    case 'choice':
      return <ChoiceField {...frame} options={field.options ?? []} value={text} onChange={onChange} />;
    case 'attachment':
      return <FilesField {...frame} value={Array.isArray(entry) ? entry : []} onChange={onChange} {...upload} />;
  }
}
