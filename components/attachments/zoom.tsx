import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { radii, space } from '@/constants/theme';
import { IconButton } from '../common/icon-button';
import { Row } from '../common/layout';
import { Text } from '../common/text';
import { Pinchable } from './pinchable';

const MOST_ZOOM = 4;
const STEP = 0.5;

type Props = { children(zoom: number, frame: LayoutRectangle): ReactNode };

export function Zoom({ children }: Props) {
  const { t } = useTranslation();
  const [zoom, setZoom] = useState(1);
  const [frame, setFrame] = useState<LayoutRectangle>();
  const change = (next: (zoom: number) => number) =>
    setZoom((current) => Math.min(MOST_ZOOM, Math.max(1, next(current))));

  return (
    <>
      <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
        <Pinchable onPinch={(factor) => change((current) => current * factor)}>
          {frame && children(zoom, frame)}
        </Pinchable>
      </View>
      <Row gap="l" style={styles.controls}>
        <IconButton
          repeats
          tone="card"
          icon="remove-outline"
          label={t('viewer.zoomOut')}
          onPress={() => change((current) => current - STEP)}
        />
        <Text size="label" ink="navy">
          {Math.round(zoom * 100)}%
        </Text>
        <IconButton
          repeats
          tone="card"
          icon="add-outline"
          label={t('viewer.zoomIn')}
          onPress={() => change((current) => current + STEP)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', borderRadius: radii.card },
  controls: { justifyContent: 'center', paddingBottom: space.m },
});
