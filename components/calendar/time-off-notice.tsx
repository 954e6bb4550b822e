import { StyleSheet } from 'react-native';
import { colors, radii, space } from '@/constants/theme';
import type { TimeOff } from '@/domain/records';
import { useWords } from '@/hooks/use-words';
import { act } from '@/lib/editing';
import { confirmDanger } from '@/lib/feedback';
import { Icon } from '../common/icon';
import { IconButton } from '../common/icon-button';
import { Row } from '../common/layout';
import { Text } from '../common/text';

export function TimeOffNotice({ timeOff }: { timeOff: TimeOff }) {
  const { t, format, name } = useWords();
  const label = t('timeOff.remove');

  async function remove() {
    const text = t('timeOff.removeText');
    if (await confirmDanger({ title: `${label}?`, text, label: t('common.remove') }))
      await act({ type: 'timeOff.delete', id: timeOff.id });
  }

  return (
    <Row style={styles.notice}>
      <Icon name="airplane-outline" size={18} />
      <Text size="label" ink="navy" fill>
        {name.remark(timeOff.note) || t('timeOff.title')} · {format.days(timeOff)}
      </Text>
      <IconButton edits icon="close-outline" label={label} onPress={remove} />
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingLeft: space.m, borderRadius: radii.card, backgroundColor: colors.sand },
});
