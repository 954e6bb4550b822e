import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/lib/feedback';
import { Button } from './button';
import { Folded } from './folded';
import { Card, Column } from './layout';
import { Sheet } from './sheet';
import { Text } from './text';

export function QuestionHost() {
  const { t } = useTranslation();
  const question = useFeedback((feedback) => feedback.question);
  const pathname = usePathname();
  // A question belongs to the screen that asked it, which a browser's Back can take away.
  useEffect(() => () => useFeedback.getState().question?.answer(undefined), [pathname]);
  if (!question) return null;
  const { title, text, lines = [], choices, cancelLabel, answer } = question;
  const cancel = () => answer(undefined);

  return (
    <Sheet key={title} title={title} onClose={cancel}>
      {text ? <Text>{text}</Text> : null}
      {lines.length > 0 && (
        <Card gap="s">
          <Folded items={[...lines.entries()]} first={8}>
            {([index, line]) => (
              <Text key={index} size="small">
                {line}
              </Text>
            )}
          </Folded>
        </Card>
      )}
      <Column gap="s">
        {choices.map(({ label, detail, value, tone }, index) => (
          <Button
            key={label}
            label={label}
            detail={detail}
            tone={tone ?? (index ? 'sand' : 'navy')}
            onPress={() => answer(value)}
          />
        ))}
        <Button tone="plain" small label={cancelLabel ?? t('common.cancel')} onPress={cancel} />
      </Column>
    </Sheet>
  );
}
