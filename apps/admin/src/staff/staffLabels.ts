import type { StaffMember } from '@pasyal/core/contracts/admin/staff';
import { formatMobileNumber } from '@pasyal/core/rules/mobileNumber';

export const ROLE_LABELS = { staff: 'Store staff', admin: 'Admin' };

export function getMemberName({ name, authId }: StaffMember): string {
  return name ?? formatMobileNumber(authId);
}
