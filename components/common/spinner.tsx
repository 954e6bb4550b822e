import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, space } from '@/constants/theme';

/** Most reads finish sooner, and a spinner that only flashes is worse than none. */
const APPEARS_AFTER = 250;

export function Spinner() {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setShown(true), APPEARS_AFTER);
    return () => clearTimeout(timer);
  }, []);
  return (
    shown && (
      <ActivityIndicator
        size="large"
        color={colors.navy}
        aria-label={t('common.loading')}
        style={styles.spinner}
      />
    )
  );
}

const styles = StyleSheet.create({ spinner: { padding: space.xl } });
