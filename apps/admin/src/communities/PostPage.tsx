import type { AdminPost } from '@pasyal/core/contracts/admin/communities';
import type { ReactElement } from 'react';
import { FormSection } from '../forms/FormSection';
import { ImageInput } from '../forms/imageInputs';
import { MultilineInput, SwitchInput } from '../forms/inputs';
import { RecordPage } from '../forms/RecordPage';
import { ReferenceInput } from '../forms/referenceInputs';

export function PostPage(): ReactElement {
  return (
    <RecordPage<AdminPost>
      noun="post"
      defaultValues={{ exclusive: false }}
      deleteText="It disappears from the community’s feed. This can’t be undone."
      renderFields={post => (
        <FormSection title="Post">
          <ReferenceInput
            source="communityId"
            resource="communities"
            label="Community"
            fixedName={post?.communityName}
          />
          <ReferenceInput
            source="eventId"
            resource="events"
            filter={{ status: 'upcoming' }}
            label="Linked event (optional)"
          />
          <MultilineInput source="body" label="Text" minRows={5} />
          <ImageInput source="imageUrl" label="Image (optional)" />
          <SwitchInput
            source="exclusive"
            label="Members only"
            helperText="Others see that there is a post, but not its text or image"
          />
        </FormSection>
      )}
    />
  );
}
