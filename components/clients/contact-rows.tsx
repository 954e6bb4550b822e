import { useTranslation } from 'react-i18next';
import { contactLinks, type Contacts } from '@/domain/people/contacts';
import { usePractice } from '@/hooks/use-practice';
import { copyText, openLink } from '@/lib/system';
import { ListRow } from '../common/list-row';

const icons = {
  phone: 'call-outline',
  email: 'mail-outline',
  messenger: 'chatbubble-outline',
} as const;

export function ContactRows({ contacts }: { contacts: Contacts }) {
  const { t } = useTranslation();
  // An address or a handle often spells out the name.
  const { discreet } = usePractice().preferences;
  return contactLinks(contacts).map(({ kind, text, url }) => {
    const action = url ? t(`contactAction.${kind}`) : t('common.copy');
    return (
      <ListRow
        key={kind + text}
        icon={icons[kind]}
        end={null}
        label={discreet ? action : text}
        detail={discreet ? undefined : action}
        onPress={() => (url ? openLink(url) : copyText(text))}
      />
    );
  });
}
