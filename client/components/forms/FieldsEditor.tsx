import { FIELD_TYPES, MAX_CHOICE_OPTIONS, MAX_FORM_FIELDS, type FieldDef, type FieldType } from '@muster/contract';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import {
  ActionMenu,
  Button,
  Card,
  Icon,
  Notice,
  SectionLabel,
  SwitchRow,
  Text,
  TextField,
  View,
} from '@/components/ui';
import { OptionsEditor } from './OptionsEditor';
import { OrderButtons } from './OrderButtons';
import { FIELD_KINDS } from './wording';

interface Props {
  fields: FieldDef[];
  errors: Record<string, string | undefined>;
  onChange(fields: FieldDef[]): void;
}

const blankField = (type: FieldType): FieldDef => ({
  key: randomUUID(),
  label: '',
  type,
  required: false,
  ...(type === 'choice' && { options: ['', ''] }),
});

function FieldCard({ fields, at, errors, onChange }: Props & { at: number }) {
  const field = fields[at]!;
  const kind = FIELD_KINDS[field.type];
  const change = (changes: Partial<FieldDef>) =>
    onChange(fields.map((other) => (other === field ? { ...field, ...changes } : other)));
  return (
    <Card role="group" aria-label={`Field ${at + 1}`}>
      <View className="-my-2 -mr-2 flex-row items-center gap-2">
        <Icon name={kind.icon} size={20} color="link" />
        <Text weight="medium" className="flex-1">
          {kind.label}
        </Text>
        <OrderButtons items={fields} at={at} name={`field ${at + 1}`} onChange={onChange} />
      </View>
      <TextField
        label="Label"
        value={field.label}
        error={errors[`fields.${at}.label`]}
        onChangeText={(label) => change({ label })}
      />
      {field.options && (
        <OptionsEditor
          options={field.options}
          min={1}
          max={MAX_CHOICE_OPTIONS}
          errors={errors}
          path={`fields.${at}.options`}
          onChange={(options) => change({ options })}
        />
      )}
      <View className="-my-2">
        <SwitchRow label="Required" checked={field.required} onChange={(required) => change({ required })} />
      </View>
    </Card>
  );
}

export function FieldsEditor(props: Props) {
  const { fields, errors, onChange } = props;
  const [isAdding, setAdding] = useState(false);
  return (
    <View className="gap-3">
      <SectionLabel>Fields</SectionLabel>
      {fields.map(({ key }, at) => (
        <FieldCard key={key} at={at} {...props} />
      ))}
      <Notice text={errors.fields} />
      {fields.length < MAX_FORM_FIELDS && (
        <Button
          variant="secondary"
          icon="add"
          label="Add a field"
          className="self-start"
          onPress={() => setAdding(true)}
        />
      )}
      {isAdding && (
        <ActionMenu
          title="Add a field"
          onClose={() => setAdding(false)}
          items={FIELD_TYPES.map((type) => ({
            ...FIELD_KINDS[type],
            onPress: () => onChange([...fields, blankField(type)]),
          }))}
        />
      )}
    </View>
  );
}
