import { useWords } from '@/hooks/use-words';
import { Row } from '../common/layout';
import { Text } from '../common/text';

type Figure = { amount: number; count?: number; owed?: boolean };

export function MoneyFigure({ amount, count, owed }: Figure) {
  const { format } = useWords();
  return (
    <Text size="strong" ink={owed && amount ? 'danger' : 'navy'}>
      {format.money(amount)}
      {count !== undefined && <Text size="small" ink="muted">{`\u00a0(${count})`}</Text>}
    </Text>
  );
}

export function MoneyLine({ label, ...figure }: Figure & { label: string }) {
  return (
    <Row>
      <Text fill>{label}</Text>
      <MoneyFigure {...figure} />
    </Row>
  );
}
