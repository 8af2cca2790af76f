import { z } from 'zod';
import { idSchema, imageUrlSchema } from './fields';

/** A brand as stores, orders, coupons and offers embed it. */
export const brandSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** A hex color that is dark enough for white text. */
  color: z.string(),
  logoUrl: imageUrlSchema.nullable(),
});
export type Brand = z.infer<typeof brandSchema>;
