import { Box, Button, Stack } from '@mui/material';
import { MAX_VARIANT_COUNT } from '@pasyal/core/contracts/admin/products';
import { Plus, Trash2 } from 'lucide-react';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { Section } from '../components/Section';
import { NumberInput, PesoInput, SwitchInput, TextInput } from '../forms/inputs';
import { colors } from '../theme';

export const NEW_VARIANT = {
  name: '',
  sku: '',
  priceCentavos: null,
  salePriceCentavos: null,
  stock: null,
  soldOut: false,
  loaded: null,
};

interface RowProps {
  index: number;
  /** Undefined for a product's only variant. */
  onRemove?: () => void;
}

function VariantRow({ index, onRemove }: RowProps): ReactElement {
  const path = `variants.${index}`;
  return (
    <Box
      role="group"
      aria-label={`Variant ${index + 1}`}
      sx={{
        p: 2,
        pb: 1,
        borderRadius: '16px',
        bgcolor: colors.background,
        border: 1,
        borderColor: 'divider',
      }}
    >
      <Box
        sx={{
          display: 'grid',
          gap: 1.5,
          gridTemplateColumns: 'repeat(auto-fit, minmax(124px, 1fr))',
        }}
      >
        <TextInput
          source={`${path}.name`}
          label="Variant name"
          placeholder={onRemove ? undefined : 'Optional'}
        />
        <TextInput source={`${path}.sku`} label="SKU" />
        <PesoInput source={`${path}.priceCentavos`} label="Price" />
        <PesoInput source={`${path}.salePriceCentavos`} label="Sale price" placeholder="Optional" />
        <NumberInput source={`${path}.stock`} label="Stock" />
      </Box>
      <Stack
        direction="row"
        sx={{ alignItems: 'center', justifyContent: 'space-between', mt: 0.75 }}
      >
        <SwitchInput source={`${path}.soldOut`} label="Sold out" />
        {onRemove && (
          <Button size="small" color="error" startIcon={<Trash2 />} onClick={onRemove}>
            Remove
          </Button>
        )}
      </Stack>
    </Box>
  );
}

export function VariantsSection(): ReactElement {
  const { fields, append, remove } = useFieldArray({ name: 'variants' });
  const addButton = fields.length < MAX_VARIANT_COUNT && (
    <Button
      size="small"
      variant="outlined"
      startIcon={<Plus />}
      onClick={() => append(NEW_VARIANT)}
    >
      Add variant
    </Button>
  );
  return (
    <Section
      title="Price and stock"
      description="Prices include VAT. Add a variant for each size, color or flavor."
      action={addButton}
    >
      <Stack spacing={1.5}>
        {fields.map((field, index) => (
          <VariantRow
            key={field.id}
            index={index}
            onRemove={fields.length > 1 ? () => remove(index) : undefined}
          />
        ))}
      </Stack>
    </Section>
  );
}
