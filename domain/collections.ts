export const unique = <T>(values: Iterable<T>) => [...new Set(values)];

export const present = <T>(values: readonly (T | null | undefined | false | '')[]) =>
  values.filter((value): value is T => Boolean(value));

export const sumOf = <T>(values: readonly T[], amount: (value: T) => number) =>
  values.reduce((total, value) => total + amount(value), 0);

export const byId = <T extends { id: string }>(values: readonly T[]) =>
  new Map(values.map((value) => [value.id, value]));

export function groupBy<T, K>(values: readonly T[], keyOf: (value: T) => K) {
  const groups = new Map<K, T[]>();
  for (const value of values) {
    const key = keyOf(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}

export const chunks = <T>(values: readonly T[], size: number) =>
  Array.from({ length: Math.ceil(values.length / size) }, (_, index) =>
    values.slice(index * size, (index + 1) * size),
  );

export const toggled = <T>(values: readonly T[], value: T) =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];

export const filterValues = <T>(map: Record<string, T>, keep: (value: T, key: string) => boolean) =>
  Object.fromEntries(Object.entries(map).filter(([key, value]) => keep(value, key)));

export const withoutKey = <T>(map: Record<string, T>, key: string) =>
  filterValues(map, (_, other) => other !== key);

export const sameJson = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/** An update carries only these, so another device's change to a different field survives. */
export const changedFields = <T extends object>(before: NoInfer<T>, after: T) =>
  Object.fromEntries(
    Object.entries(after).filter(([key, value]) => !sameJson(before[key as keyof T], value)),
  ) as Partial<T>;
