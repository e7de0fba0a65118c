import { useTranslation } from 'react-i18next';
import { getSportTraits } from '@/domain/sports';
import { findIntervals } from '@/domain/workout/story/intervals';
import { describeIntervals } from '@/locale/words/describeIntervals';
import { useEditNewPlan } from '@/shared/hooks/useEditNewPlan';
import { useFormat } from '@/shared/hooks/useFormat';
import { getDetailStore } from '@/state/detail/detailStore';
import { getNoticeStore } from '@/state/notices';
import { useServices } from '@/state/slice';

/** Gives a function that opens the plan editor on a workout's intervals, or null if no plan can be made of it. */
export function useMakePlan(entry) {
  const { t } = useTranslation();
  const format = useFormat();
  const services = useServices();
  const editNewPlan = useEditNewPlan();
  const { sport, title } = entry;

  async function makePlan() {
    const [{ planFromIntervals }, { detail }] = await Promise.all([
      import('@/domain/plan/planFromIntervals'),
      getDetailStore(services).getState().load(entry),
    ]);
    const intervals = findIntervals(detail);
    const { started: reps, size } = intervals;
    const name = title ?? describeIntervals({ sport, count: reps.length, size }, 'text', format, t);
    const recoveries = reps.map((rep) => rep.recovery);
    editNewPlan(planFromIntervals({ ...intervals, sport, name, reps, recoveries }));
  }

  if (!entry.intervals || !getSportTraits(sport).plan) return null;
  return () => makePlan().catch(getNoticeStore(services).getState().showError);
}
