import { useState } from 'react';
import { Photo } from '@/components/files/Photo';
import { formatLocal } from '@/components/publishing/wording';
import { Choices } from '@/components/tasks/pickers';
import { Text, Touchable, View } from '@/components/ui';
import { useRollUpPhotos, type Slice } from '@/hooks/publishing/useRollUp';
import { useNow } from '@/hooks/useNow';
import { useWide } from '@/hooks/useWide';
import { joinDetails } from '@/utils/text';
import { Rows } from './Rows';
import { openWork } from './workRow';

export function PhotoGallery(slice: Slice) {
  const [now, wide] = [useNow(), useWide()];
  const [stepId, setStepId] = useState<string>();
  const steps = slice.publication.checklist.filter(({ kind }) => kind === 'photo');
  return (
    <>
      {steps.length > 1 && (
        <Choices
          label="Step"
          options={Object.fromEntries(steps.map(({ id, text }) => [id, text]))}
          value={stepId}
          onChange={setStepId}
        />
      )}
      <Rows
        query={useRollUpPhotos(slice, stepId)}
        empty="There are no photos here yet."
        className="-mx-1.5 flex-row flex-wrap"
      >
        {({ id, taskId, userId, groupName, attachments, answeredBy, answeredAt, timeZone, stepText }) =>
          attachments.map((photo) => (
            <View key={id + photo.fileId} className={`px-1.5 pb-2 ${wide ? 'w-1/5' : 'w-1/2'}`}>
              <Photo photo={photo} width="100%" height={136} />
              <Touchable onPress={() => openWork(taskId, userId)} className="min-h-11 py-1">
                <Text weight="medium" numberOfLines={1}>
                  {groupName ?? answeredBy?.name}
                </Text>
                <Text size="detail" tone="muted" numberOfLines={2}>
                  {joinDetails(
                    steps.length > 1 && stepText,
                    answeredBy?.name,
                    answeredAt && formatLocal(answeredAt, timeZone, now),
                  )}
                </Text>
              </Touchable>
            </View>
          ))
        }
      </Rows>
    </>
  );
}
