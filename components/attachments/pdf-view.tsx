import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { colors } from '@/constants/theme';
import { useLentFile } from './use-lent-file';

export type PdfViewProps = { bytes: Uint8Array; onProblem(problem: 'damaged' | 'locked'): void };

export default function PdfView({ bytes, onProblem }: PdfViewProps) {
  // Given anything but a file, the module writes a copy of its own and never deletes it.
  const uri = useLentFile(bytes);
  if (!uri) return null;
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      maxScale={4}
      onError={(error) => onProblem(/password/i.test(String(error)) ? 'locked' : 'damaged')}
      style={styles.pdf}
    />
  );
}

const styles = StyleSheet.create({ pdf: { flex: 1, backgroundColor: colors.page } });
