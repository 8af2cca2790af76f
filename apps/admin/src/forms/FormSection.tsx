import { Box } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { Section } from '../components/Section';

interface Props {
  title: string;
  description?: string;
  columnCount?: number;
  children: ReactNode;
}

/** A titled card that lays its inputs out in columns. */
export function FormSection({
  title,
  description,
  columnCount = 2,
  children,
}: Props): ReactElement {
  const gridTemplateColumns = {
    xs: 'minmax(0, 1fr)',
    sm: `repeat(${columnCount}, minmax(0, 1fr))`,
  };
  return (
    <Section title={title} description={description}>
      <Box sx={{ display: 'grid', gridTemplateColumns, gap: 2 }}>{children}</Box>
    </Section>
  );
}
