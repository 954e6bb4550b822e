import { useLocalSearchParams } from 'expo-router';
import { ClientEditorScreen } from '@/components/clients/client-editor-screen';

export default function ClientEditorRoute() {
  return <ClientEditorScreen {...useLocalSearchParams<{ id?: string }>()} />;
}
