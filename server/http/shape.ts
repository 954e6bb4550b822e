import { ApiError } from '@/domain/api/errors';

const MOST_LEVELS = 12;
const MOST_CHILDREN = 2000;
const MOST_VALUES = 200_000;

const isJsonContainer = (value: unknown): value is object =>
  Array.isArray(value) || (value != null && Object.getPrototypeOf(value) === Object.prototype);

/** Refuses a body that is small in bytes yet would take a schema long to walk. */
export function checkShape(body: unknown) {
  let values = 0;
  const visit = (value: unknown, level: number) => {
    if (!isJsonContainer(value)) return;
    if (level > MOST_LEVELS)
      throw new ApiError('bad_request', `JSON may nest ${MOST_LEVELS} levels deep.`);
    const children = Array.isArray(value) ? value : Object.values(value);
    values += children.length;
    if (children.length > MOST_CHILDREN || values > MOST_VALUES) throw new ApiError('too_large');
    for (const child of children) visit(child, level + 1);
  };
  visit(body, 1);
}
