import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useGoalProgress, useGoals } from '@/hooks/use-goals';
import { GOAL_NAMES } from '@/models/goals/format-goal';
import { IconMark, ListGroup, ListRow, Section } from '@/ui/components/base';
import { StreakRow } from '@/ui/components/goals/streak-row';

function openGoals(): void {
  router.push('/goals');
}

function GoalsLink(texts: { title: string; subtitle: string }): ReactElement {
  return <ListRow {...texts} leading={<IconMark icon="streak" />} onPress={openGoals} />;
}

export function StreakWidget(): ReactElement {
  const { data: goals = [] } = useGoals();
  const { data: progressList, isError } = useGoalProgress();

  function renderRows(): ReactElement | ReactElement[] {
    if (isError) return <GoalsLink title="Goals" subtitle="Your streak couldn’t be read." />;
    if (!progressList) {
      // One row for each goal reserves the final height, so the controls below do not move.
      return goals.map(({ id, kind }) => (
        <GoalsLink key={id} title={GOAL_NAMES[kind]} subtitle="Counting your weeks…" />
      ));
    }
    if (progressList.length === 0) {
      return <GoalsLink title="Set a weekly goal" subtitle="One missed day won’t break it." />;
    }
    return progressList.map((progress) => (
      <StreakRow key={progress.goal.id} progress={progress} onPress={openGoals} />
    ));
  }

  return (
    <Section title="Streak">
      <ListGroup>{renderRows()}</ListGroup>
    </Section>
  );
}
