import fc from 'fast-check';
import * as z from 'zod';

const TEXTS = [
  '',
  'text',
  'a\0b',
  '\ud800',
  "'; --",
  'constructor',
  'я'.repeat(3000),
  '123456',
  'nobody@example.org',
  '2027-01-15',
  '2099-12-31',
  'f'.repeat(32),
  'app_store',
  'credits_30',
];
const misfits = fc.constantFrom(null, true, -1, 0.5, 1e308, [], [null], {}, ...TEXTS);

/** Values that mostly fit a schema, so that they get past it and reach the handler. */
export function valuesNear(schema, ids) {
  function fitting(shape, name) {
    const choices = shape.anyOf ?? shape.oneOf;
    if (choices) return fc.oneof(...choices.map((choice) => fitting(choice, name)));
    if ('const' in shape) return fc.constant(shape.const);
    if (shape.enum) return fc.constantFrom(...shape.enum);
    if (name === 'timeZone') return fc.constant('Europe/Berlin');
    switch (shape.type) {
      case 'object':
        return fc.record(
          Object.fromEntries(
            Object.entries(shape.properties ?? {}).map(([key, part]) => [key, near(part, key)]),
          ),
          { requiredKeys: shape.required ?? [] },
        );
      case 'array':
        return fc.array(near(shape.items), { minLength: shape.minItems ?? 0, maxLength: 2 });
      case 'string': {
        const texts = (shape.pattern ? [...ids, ...TEXTS] : TEXTS).filter((text) =>
          new RegExp(shape.pattern ?? '').test(text),
        );
        return texts.length ? fc.constantFrom(...texts) : misfits;
      }
      case 'integer':
        return fc.constantFrom(shape.minimum, shape.maximum, 1);
      case 'boolean':
        return fc.boolean();
      default:
        return fc.constant(null);
    }
  }
  const near = (shape, name) => fc.oneof({ arbitrary: fitting(shape, name), weight: 15 }, misfits);
  return near(z.toJSONSchema(schema, { io: 'input' }));
}
