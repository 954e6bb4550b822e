import { router, usePathname, type Href } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radii, space } from '@/constants/theme';
import { Chip } from '../common/chip';
import { Icon } from '../common/icon';
import { Column, Row } from '../common/layout';
import { Text } from '../common/text';
import { Touchable } from '../common/touchable';
import { BrandMark } from './brand';
import { sections, useNewInquiryCount } from './sections';

const goTo = (path: Href) => (router.canDismiss() ? router.dismissTo(path) : router.navigate(path));

export function SideRail() {
  const { t } = useTranslation();
  const pathname = usePathname();
  const inquiries = useNewInquiryCount();
  // A section stays marked while screens opened from it are on top.
  const [current, setCurrent] = useState(pathname);
  if (pathname !== current && sections.some(({ path }) => path === pathname)) setCurrent(pathname);

  return (
    <View role="navigation" style={styles.rail}>
      <Row gap="m" style={styles.brand}>
        <BrandMark size={40} />
        <Text size="figure" ink="navy">
          {t('common.appName')}
        </Text>
      </Row>
      <Column gap="xs" role="tablist">
        {sections.map(({ name, path, icon }) => (
          <Touchable
            key={name}
            role="tab"
            repeats
            aria-selected={path === current}
            onPress={() => goTo(path)}
            style={[styles.item, path === current && styles.current]}
          >
            <Icon name={icon} />
            <Text size="strong" ink="navy" fill>
              {t(`tabs.${name}`)}
            </Text>
            {name === 'inquiries' && inquiries > 0 && (
              <Chip tone="navy" label={String(inquiries)} />
            )}
          </Touchable>
        ))}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: {
    width: layout.rail,
    padding: space.m,
    borderRightWidth: 1,
    borderRightColor: colors.hairline,
  },
  brand: { paddingHorizontal: space.xs, paddingTop: space.m, paddingBottom: space.xl },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: 48,
    paddingHorizontal: space.m,
    borderRadius: radii.control,
  },
  current: { backgroundColor: colors.sand },
});
