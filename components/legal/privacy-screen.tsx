import { useTranslation } from 'react-i18next';
import { useAbout } from '@/hooks/use-about';
import { openLink } from '@/lib/system';
import { Card } from '../common/layout';
import { ListRow } from '../common/list-row';
import { Loaded } from '../common/loaded';
import { Screen } from '../common/screen';
import { Heading, Text } from '../common/text';

const topics = ['device', 'server', 'leaves', 'who', 'control'] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.title')} subtitle={t('privacy.hint')}>
      {topics.map((topic) => (
        <Card key={topic} gap="s">
          <Heading>{t(`privacy.${topic}.title`)}</Heading>
          <Text>{t(`privacy.${topic}.text`)}</Text>
        </Card>
      ))}
      <Loaded live={useAbout()}>
        {({ operator: { name, contact, privacyUrl, termsUrl } }) => (
          <Card gap="s">
            <Heading>{t('privacy.operator')}</Heading>
            <Text selectable>{`${name}\n${contact}`}</Text>
            {privacyUrl && (
              <ListRow
                role="link"
                icon="open-outline"
                label={t('privacy.policy')}
                onPress={() => openLink(privacyUrl)}
              />
            )}
            {termsUrl && (
              <ListRow
                role="link"
                icon="open-outline"
                label={t('privacy.terms')}
                onPress={() => openLink(termsUrl)}
              />
            )}
          </Card>
        )}
      </Loaded>
    </Screen>
  );
}
