import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Notice } from '../common/notice';
import { useLentFile } from './use-lent-file';
import { Zoom } from './zoom';

export function ImageView({ bytes, name }: { bytes: Uint8Array; name: string }) {
  const { t } = useTranslation();
  const uri = useLentFile(bytes);
  const [broken, setBroken] = useState(false);
  if (broken) return <Notice tone="danger" text={t('problem.image_unreadable')} />;
  return (
    <Zoom>
      {(zoom, { width, height }) => (
        <ScrollView nestedScrollEnabled tabIndex={0}>
          <ScrollView horizontal nestedScrollEnabled tabIndex={0}>
            <Image
              pointerEvents="none"
              source={uri}
              accessibilityLabel={name}
              cachePolicy="none"
              contentFit="contain"
              onError={() => setBroken(true)}
              style={{ width: width * zoom, height: height * zoom }}
            />
          </ScrollView>
        </ScrollView>
      )}
    </Zoom>
  );
}
