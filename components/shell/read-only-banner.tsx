import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, space } from '@/constants/theme';
import { useReadOnly } from '@/hooks/use-now';
import { usePractice } from '@/hooks/use-practice';
import { closePractice } from '@/lib/session/lifecycle';
import { Button } from '../common/button';
import { Row } from '../common/layout';
import { Text } from '../common/text';

export function ReadOnlyBanner() {
  const { t } = useTranslation();
  const { demo } = usePractice();
  if (!useReadOnly()) return null;
  return (
    <Row role="banner" gap="none" style={styles.banner}>
      <Text size="detail" ink="navy" fill>
        {demo ? t('demo.banner') : t('access.banner')}
      </Text>
      <Button
        small
        tone="sand"
        label={demo ? t('demo.signUp') : t('access.extend')}
        onPress={demo ? closePractice : () => router.navigate('/access')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingLeft: space.l, paddingRight: 6, backgroundColor: colors.sand },
});
