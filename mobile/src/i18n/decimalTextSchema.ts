import {z} from 'zod';

/** Parses a typed number with a decimal comma or point. Other text yields NaN, which a number schema rejects. */
export const decimalTextSchema = z
  .string()
  .trim()
  .min(1)
  .transform(text => Number(text.replace(',', '.')));
