import * as z from 'zod';
import type { Workspace } from './workspace';

/** An action's only clock and only source of fresh ids, so that every side applies it alike. */
export type Stamp = { id: string; at: number };

export function defineAction<const Type extends string, Shape extends z.ZodRawShape>(
  type: Type,
  shape: Shape,
  apply: (rows: Workspace, action: z.infer<z.ZodObject<Shape>>, stamp: Stamp) => Promise<void>,
) {
  return { type, schema: z.strictObject({ ...shape, type: z.literal(type) }), apply };
}
