import { object, type InferType } from 'yup';
import { createIntegerSchema, createTextSchema } from './validation';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageQuerySchema = object({
  cursor: createTextSchema('the page cursor', 500),
  limit: createIntegerSchema('the page size', 1, 50).default(20),
});
export type PageQuery = InferType<typeof pageQuerySchema>;
