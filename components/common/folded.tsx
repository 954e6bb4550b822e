import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';

type Props<Item> = { items: readonly Item[]; first?: number; children(item: Item): ReactNode };

const STEP = 20;

/** The first few of a list that sits among other things, and the rest on request. */
export function Folded<Item>({ items, first = 5, children }: Props<Item>) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(first);
  return (
    <>
      {items.slice(0, shown).map(children)}
      {items.length > shown && (
        <Button
          small
          repeats
          tone="plain"
          label={t('common.showMore', { left: items.length - shown })}
          onPress={() => setShown(shown + STEP)}
        />
      )}
    </>
  );
}
