import { Button, IconButton, Notice, TextField, View } from '@/components/ui';

interface Props {
  options: string[];
  min: number;
  max: number;
  onChange(options: string[]): void;
  /** The form's errors, and where this list's are among them. */
  errors: Record<string, string | undefined>;
  path: string;
}

/** The options of a choice field or a survey. */
export function OptionsEditor({ options, min, max, onChange, errors, path }: Props) {
  const hasOptionError = options.some((_, at) => errors[`${path}.${at}`]);
  return (
    <View className="gap-3">
      {options.map((option, at) => (
        <TextField
          key={at}
          label={`Option ${at + 1}`}
          value={option}
          error={errors[`${path}.${at}`]}
          onChangeText={(text) => onChange(options.map((other, place) => (place === at ? text : other)))}
          trailing={
            options.length > min && (
              <IconButton
                name="close"
                size={20}
                color="muted"
                label={`Remove option ${at + 1}`}
                onPress={() => onChange(options.filter((_, place) => place !== at))}
              />
            )
          }
        />
      ))}
      {!hasOptionError && <Notice text={errors[path]} />}
      {options.length < max && (
        <Button
          variant="secondary"
          icon="add"
          label="Add an option"
          className="self-start"
          onPress={() => onChange([...options, ''])}
        />
      )}
    </View>
  );
}
