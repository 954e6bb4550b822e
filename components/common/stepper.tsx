import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { layout } from '@/constants/theme';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { Text } from './text';

type Props = { label: string; onStep(step: number): void; fill?: boolean };

export function Stepper({ label, onStep, fill }: Props) {
  const { t } = useTranslation();
  const cramped = useWindowDimensions().width < layout.smallPhone;
  return (
    <Row gap="none" fill={fill}>
      <IconButton
        icon="chevron-back-outline"
        label={t('common.earlier')}
        repeats
        onPress={() => onStep(-1)}
      />
      <Text size={fill && cramped ? 'label' : 'strong'} fill center aria-live="polite">
        {label}
      </Text>
      <IconButton
        icon="chevron-forward-outline"
        label={t('common.later')}
        repeats
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
