import type { z } from 'zod';
import { formatInteger } from '../../rules/text';

/** Returns the operator's words for an issue that has no message in its schema. */
export function getIssueMessage(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null || issue.input === '') return 'Required';
  if (issue.code === 'too_small') return `Enter ${formatInteger(Number(issue.minimum))} or more`;
  if (issue.code === 'too_big') return `Enter ${formatInteger(Number(issue.maximum))} or less`;
  if (issue.code === 'invalid_type' && issue.expected === 'int') return 'Enter a whole number';
  if (issue.code === 'invalid_type' && issue.expected === 'number') return 'Enter a valid number';
  return 'Check this value';
}
