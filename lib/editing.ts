import { router } from 'expo-router';
import { isWithinAccess, type Action } from '@/domain/actions';
import { updateLocal, type Preferences } from './db/locals';
import { ask, showProblem, showToast } from './feedback';
import { i18n } from './i18n';
import { closePractice } from './session/lifecycle';
import { hasAccess, useSession } from './session/state';
import { dispatch } from './sync/outbox';

async function explainReadOnly(demo: boolean) {
  const { t } = i18n;
  const words = demo
    ? {
        title: t('demo.title'),
        text: t('demo.text'),
        label: t('demo.signUp'),
      }
    : {
        title: t('access.ended'),
        text: t('access.readOnly'),
        label: t('access.extend'),
      };
  if (
    !(await ask({
      ...words,
      choices: [{ label: words.label, value: true }],
      cancelLabel: t('common.notNow'),
    }))
  )
    return;
  if (demo) await closePractice();
  else router.push('/access');
}

/** When editing is not possible, says why and what to do. */
export function mayEdit({ evenWithoutAccess = false } = {}) {
  const { practice } = useSession.getState();
  if (!practice) return false;
  const allowed = !practice.demo && (evenWithoutAccess || hasAccess(practice, Date.now()));
  if (!allowed) void explainReadOnly(practice.demo);
  return allowed;
}

/** How screens change the practice. Resolves to false, having said why, if the change was not made. */
export async function act(
  action: Action,
  done?: { text: string; undo?: Action | Action[] },
): Promise<boolean> {
  const { practice } = useSession.getState();
  if (!practice || !mayEdit({ evenWithoutAccess: isWithinAccess({ at: Infinity, action }, 0) }))
    return false;
  try {
    await dispatch(practice.device, action);
  } catch (error) {
    showProblem(error);
    return false;
  }
  practice.work?.afterEdit();
  if (done) {
    const { text, undo } = done;
    showToast({
      text,
      action: undo && {
        label: i18n.t('common.undo'),
        run: () => Promise.all([undo].flat().map((step) => act(step))),
      },
    });
  }
  return true;
}

export const setPreferences = (changes: Preferences) =>
  useSession
    .getState()
    .practice?.device.db.write((tx) =>
      updateLocal(tx, 'preferences', (preferences) => ({ ...preferences, ...changes })),
    );
