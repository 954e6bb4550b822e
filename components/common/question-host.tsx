import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/lib/feedback';
import { Button } from './button';
import { Folded } from './folded';
import { Card } from './layout';
import { Sheet } from './sheet';
import { Text } from './text';

export function QuestionHost() {
  const { t } = useTranslation();
  const question = useFeedback((feedback) => feedback.question);
  if (!question) return null;
  const { title, text, lines = [], choices, cancelLabel, answer } = question;
  const cancel = () => answer(undefined);

  return (
    <Sheet
      key={title}
      title={title}
      onClose={cancel}
      footer={
        <>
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
        </>
      }
    >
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
    </Sheet>
  );
}
