import {
  cursorNeverFallsOrSkips,
  deletedStaysDeletedAndAccountsStayApart,
  itemsLeaveOnlyForAReason,
  itemsTakeEffectOnceAndInOrder,
  noHalfOfAnActionIsVisible,
  nothingIsDoubled,
  seriesEditsSpareHeldMeetings,
  showsServerRowsPlusOutbox,
} from './every-step';
import { moneyMatchesIndependentCalculation } from './money';
import { everyoneAgrees, onlyRealConflictsCostAnything, savedTextSurvives } from './settled';

const onEitherSide = [
  noHalfOfAnActionIsVisible,
  nothingIsDoubled,
  seriesEditsSpareHeldMeetings,
  deletedStaysDeletedAndAccountsStayApart,
];

export const afterDeviceStep = [
  showsServerRowsPlusOutbox,
  cursorNeverFallsOrSkips,
  itemsLeaveOnlyForAReason,
  ...onEitherSide,
];
export const afterCommit = [itemsTakeEffectOnceAndInOrder, ...onEitherSide];
export const onceSettled = [
  everyoneAgrees,
  savedTextSurvives,
  onlyRealConflictsCostAnything,
  moneyMatchesIndependentCalculation,
];

export async function check(invariants, state) {
  for (const invariant of invariants) {
    try {
      await invariant(state);
    } catch (cause) {
      throw new Error(`${invariant.name}: ${cause.message}`, { cause });
    }
  }
}
