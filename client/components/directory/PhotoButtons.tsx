import { directoryRoutes, fileRoutes, type Person } from '@muster/contract';
import { Button, View } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';
import { storePerson } from '@/services/directory/live';
import { pickPhoto, type PickedFile } from '@/services/files/pick';
import { uploadTo } from '@/services/files/upload';

const UPLOADED_EDGE = 1024;

export function PhotoButtons({ person, onChanged }: { person: Person; onChanged?(): void }) {
  const save = useAction(async (file: PickedFile | undefined) => {
    const fileId = file ? (await uploadTo(fileRoutes.upload, {}, file)).fileId : null;
    storePerson(await api(directoryRoutes.setPhoto, { params: { id: person.id }, body: { fileId } }));
    onChanged?.();
  });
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
