import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, layout } from '@/constants/theme';
import { Icon } from '../common/icon';
import { IconButton } from '../common/icon-button';
import { fieldStyles } from './labelled';
import { plainText } from './text-field';

type Props = { label: string; value: string; onChange(value: string): void; autoFocus?: boolean };

export function SearchField({ label, value, onChange, autoFocus }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.frame}>
      <TextInput
        {...plainText}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        autoComplete="off"
        enterKeyHint="search"
        maxLength={200}
        autoFocus={autoFocus}
        value={value}
        onChangeText={onChange}
        style={[fieldStyles.box, fieldStyles.typing, styles.input]}
      />
      <View style={styles.glass}>
        <Icon name="search-outline" size={20} ink="muted" />
      </View>
      {value ? (
        <IconButton
          icon="close-outline"
          label={t('common.clear')}
          onPress={() => onChange('')}
          style={styles.clear}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  input: { paddingLeft: 38, paddingRight: layout.touch - 12 },
  glass: { position: 'absolute', left: 12, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
