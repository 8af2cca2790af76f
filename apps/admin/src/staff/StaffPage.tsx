import type { StaffMember } from '@pasyal/core/contracts/admin/staff';
import { formatMobileNumber } from '@pasyal/core/rules/mobileNumber';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormSection } from '../forms/FormSection';
import { ReadOnlyField, SelectInput, TextInput } from '../forms/inputs';
import { RecordPage } from '../forms/RecordPage';
import { ReferenceInput } from '../forms/referenceInputs';
import { ROLE_LABELS } from './staffLabels';

function StaffFields({ member }: { member?: StaffMember }): ReactElement {
  const isAdmin = useWatch<StaffMember, 'role'>({ name: 'role' }) === 'admin';
  return (
    <>
      <FormSection title="Account">
        <TextInput source="name" label="Name" />
        {member ? (
          <ReadOnlyField label="Signs in with" value={formatMobileNumber(member.authId)} />
        ) : (
          <TextInput
            source="authId"
            label="Mobile number or email"
            helperText="They sign in with a code sent here"
          />
        )}
      </FormSection>
      <FormSection
        title="Access"
        description={member && 'Changing the role or the store signs them out on every device.'}
      >
        <SelectInput
          source="role"
          label="Role"
          options={ROLE_LABELS}
          helperText={
            isAdmin
              ? 'Can see and change everything in this console'
              : 'Handles one store’s orders and stock in the app'
          }
        />
        {!isAdmin && <ReferenceInput source="storeId" resource="stores" label="Store" />}
      </FormSection>
    </>
  );
}

export function StaffPage(): ReactElement {
  return (
    <RecordPage<StaffMember>
      noun="staff member"
      defaultValues={{ role: 'staff' }}
      deleteVerb="Remove"
      deleteText="They are signed out at once and lose their access. Their account stays, as a shopper’s."
      renderFields={member => <StaffFields member={member} />}
    />
  );
}
