import { useTranslation } from 'react-i18next';
import { useServices } from '@/hooks/use-practice';
import { boot } from '@/lib/session/lifecycle';
import type { Obstacle } from '@/lib/session/state';
import { Button } from '../common/button';
import { Doorway } from './doorway';
import { StartOver } from './start-over';

export function ObstacleScreen({ obstacle }: { obstacle: Obstacle }) {
  const { t } = useTranslation();
  const services = useServices();
  const takeOver = obstacle === 'otherTab';
  return (
    <Doorway title={t(`boot.${obstacle}.title`)} text={t(`boot.${obstacle}.text`)}>
      <Button
        label={takeOver ? t('boot.takeOver') : t('common.tryAgain')}
        onPress={() => boot(services, { takeOver })}
      />
      {(obstacle === 'keyMissing' || obstacle === 'failed') && (
        <StartOver label={t('boot.startOver')} />
      )}
    </Doorway>
  );
}
