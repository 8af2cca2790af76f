import type { StaffMember } from '@pasyal/core/contracts/admin/staff';
import { formatMobileNumber } from '@pasyal/core/rules/mobileNumber';
import { UserRound, UsersRound } from 'lucide-react';
import type { ReactElement } from 'react';
import { Badge } from '../components/Badge';
import { RecordName, Thumbnail } from '../components/RecordName';
import { RecordFilter, SearchFilter, SelectFilter } from '../lists/filters';
import { ListPage } from '../lists/ListPage';
import type { Column } from '../lists/RecordTable';
import { getMemberName, ROLE_LABELS } from './staffLabels';

const COLUMNS: Column<StaffMember>[] = [
  {
    label: 'Name',
    sortField: 'name',
    render: member => (
      <RecordName name={getMemberName(member)} image={<Thumbnail Icon={UserRound} />} />
    ),
  },
  { label: 'Signs in with', render: member => formatMobileNumber(member.authId) },
  {
    label: 'Store',
    render: member => (
      <RecordName name={member.brandName ?? 'All stores'} detail={member.mallName} />
    ),
  },
  {
    label: 'Role',
    sortField: 'role',
    render: ({ role }) =>
      role === 'admin' ? (
        <Badge label={ROLE_LABELS.admin} tone="warning" />
      ) : (
        <Badge label={ROLE_LABELS.staff} tone="info" />
      ),
  },
];

export function StaffList(): ReactElement {
  return (
    <ListPage
      title="Staff"
      subtitle="Store staff handle orders in the app. Admins use this console"
      createLabel="New staff member"
      columns={COLUMNS}
      sort={{ field: 'name', order: 'ASC' }}
      filters={
        <>
          <SearchFilter label="Search by name, mobile number or email" />
          <RecordFilter source="storeId" resource="stores" label="Store" emptyLabel="All stores" />
          <SelectFilter source="role" label="Role" emptyLabel="All roles" options={ROLE_LABELS} />
        </>
      }
      empty={{
        Icon: UsersRound,
        title: 'No staff yet',
        text: 'Each store needs at least one person to accept its orders.',
      }}
    />
  );
}
