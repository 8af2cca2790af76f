import type { AdminCommunity } from '@pasyal/core/contracts/admin/communities';
import { formatCount } from '@pasyal/core/rules/text';
import type { ReactElement } from 'react';
import { RelatedRecords } from '../components/RelatedRecords';
import { FormSection } from '../forms/FormSection';
import { ImageInput } from '../forms/imageInputs';
import { MultilineInput, TextInput } from '../forms/inputs';
import { RecordPage } from '../forms/RecordPage';

export function CommunityPage(): ReactElement {
  return (
    <RecordPage<AdminCommunity>
      noun="community"
      deleteText="All its posts and its list of members are deleted with it. This can’t be undone."
      renderFields={() => (
        <FormSection title="Details">
          <TextInput source="name" label="Name" isWide />
          <MultilineInput source="description" label="Description (optional)" />
          <ImageInput source="iconUrl" label="Icon (optional)" helperText="Square" />
          <ImageInput
            source="coverUrl"
            label="Cover (optional)"
            helperText="Landscape, for the top of its page"
          />
        </FormSection>
      )}
      renderAside={({ id, postCount, memberCount }) => (
        <RelatedRecords
          title="Posts"
          description={`${formatCount(postCount, 'post')} for ${formatCount(memberCount, 'member')}`}
          resource="posts"
          filter={{ communityId: id }}
          createLabel="New post"
        />
      )}
    />
  );
}
