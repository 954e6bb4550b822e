import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { tagsIn } from '@/domain/forms/fields';
import { limits } from '@/domain/limits';
import { fold } from '@/domain/search/words';
import { useLive } from '@/hooks/use-live';
import { readKnownTags } from '@/lib/queries/entries';
import { ChipButton } from '../common/chip';
import { Column, Row } from '../common/layout';
import { TextField } from './text-field';

type Props = {
  kind: 'entry' | 'client';
  value: string[];
  onChange(tags: string[]): unknown;
  /** Gets the tags with the one being typed, for a form that may be saved at any moment. */
  onDraft?(tags: string[]): void;
  readOnly?: boolean;
};

const SUGGESTIONS = 4;

export function TagsField({ kind, value, onChange, onDraft, readOnly }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const known = useLive(readKnownTags, kind).data ?? [];
  const withTyped = (text: string) => tagsIn([...value, text].join()).slice(0, limits.tags);
  const full = value.length >= limits.tags;
  const suggestions =
    readOnly || full
      ? []
      : known.filter((tag) => !value.includes(tag) && fold(tag).includes(fold(typed.trim())));

  function add(text: string) {
    setTyped('');
    if (text.trim()) onChange(withTyped(text));
  }

  function type(text: string) {
    if (/[,;]/.test(text)) return add(text);
    setTyped(text);
    onDraft?.(withTyped(text));
  }

  const keepTyped = useEffectEvent(() => !onDraft && add(typed));
  useEffect(() => () => void keepTyped(), []);

  return (
    <Column gap="none">
      {!readOnly && (
        <TextField
          label={t('tags.label')}
          placeholder={t('tags.placeholder')}
          autoCapitalize="none"
          maxLength={limits.tag}
          problem={full && typed ? `tooMany:${limits.tags}` : undefined}
          value={typed}
          onChangeText={type}
          onSubmitEditing={() => add(typed)}
          // A tap on a suggestion also takes the focus, and means that tag and not the typed part.
          onBlur={() => suggestions.length || add(typed)}
          submitBehavior="submit"
          blurOnSubmit={false}
        />
      )}
      <Row wrap gap="xs">
        {value.map((tag) => (
          <ChipButton
            key={tag}
            edits
            tone="sand"
            icon="close-outline"
            label={tag}
            aria-label={t('tags.remove', { tag })}
            onPress={() => onChange(value.filter((other) => other !== tag))}
          />
        ))}
        {suggestions.slice(0, SUGGESTIONS).map((tag) => (
          <ChipButton
            key={tag}
            tone="card"
            icon="add-outline"
            label={tag}
            aria-label={t('tags.add', { tag })}
            onPress={() => add(tag)}
          />
        ))}
      </Row>
    </Column>
  );
}
