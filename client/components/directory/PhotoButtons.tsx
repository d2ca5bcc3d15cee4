import { type Person } from '@muster/contract';
import { Button, View } from '@/components/ui';
import { useSetPhoto } from '@/hooks/directory/useSetPhoto';
import { useAction } from '@/hooks/useAction';
import { pickPhoto } from '@/services/files/pick';

const UPLOADED_EDGE = 1024;

export function PhotoButtons({ person }: { person: Person }) {
  const save = useSetPhoto(person.id);
  const choose = useAction(async () => {
    const file = await pickPhoto(UPLOADED_EDGE);
    if (file) save.run(file);
  });
  return (
    <View className="flex-row flex-wrap justify-center gap-2">
      <Button
        variant="secondary"
        icon="photo-camera"
        label={person.photoUrl ? 'Change photo' : 'Add photo'}
        loading={save.isPending}
        onPress={choose.run}
      />
      {person.photoUrl && (
        <Button
          variant="dangerOutline"
          label="Remove photo"
          disabled={save.isPending}
          onPress={() => save.run(undefined)}
        />
      )}
    </View>
  );
}
