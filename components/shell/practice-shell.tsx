import { router, Stack } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNotifications } from '@/hooks/use-notifications';
import { useHasAccess } from '@/hooks/use-now';
import { PracticeContext } from '@/hooks/use-practice';
import { useWide } from '@/hooks/use-wide';
import { useSession } from '@/lib/session/state';
import { stackProps } from './covered-screens';
import { ReadOnlyBanner } from './read-only-banner';
import { SideRail } from './side-rail';

/** Its own component, so that what it watches re-renders no screen. */
function Watchers() {
  useNotifications();
  const hasAccess = useHasAccess();
  const leadToAccess = useEffectEvent(() => {
    if (useSession.getState().justSignedIn && !hasAccess) router.push('/access');
    useSession.setState({ justSignedIn: false });
  });
  useEffect(() => leadToAccess(), []);
  return null;
}

export function PracticeShell() {
  const practice = useSession((session) => session.practice);
  const wide = useWide();
  if (!practice) return null;
  return (
    <PracticeContext value={practice}>
      <ReadOnlyBanner />
      <View style={styles.body}>
        {wide && <SideRail />}
        <View role="main" style={styles.screens}>
          <Stack {...stackProps} />
        </View>
      </View>
      <Watchers />
    </PracticeContext>
  );
}

const styles = StyleSheet.create({ body: { flex: 1, flexDirection: 'row' }, screens: { flex: 1 } });
