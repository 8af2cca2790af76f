import type { ImportStatus } from '@pasyal/core/contracts/admin/imports';
import type { BadgeProps } from '../components/Badge';

export const IMPORT_BADGES: Record<ImportStatus, BadgeProps> = {
  checking: { label: 'Checking', tone: 'info' },
  invalid: { label: 'Needs fixing', tone: 'error' },
  ready: { label: 'Preview', tone: 'warning' },
  applying: { label: 'Importing', tone: 'info' },
  finishing: { label: 'Importing', tone: 'info' },
  completed: { label: 'Imported', tone: 'success' },
  outdated: { label: 'Out of date', tone: 'neutral' },
  failed: { label: 'Failed', tone: 'error' },
};
