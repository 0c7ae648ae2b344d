import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';
import { goalValuesSchema, type GoalValues } from '../../domain/goals/goals';
import { useStatus } from '../../store/status/useStatus';

export type GoalsControl = Control<GoalValues>;

/** A form that starts from the stored goals and validates each change. */
export function useGoalsForm(): UseFormReturn<GoalValues> {
  const { goals } = useStatus();
  return useForm({
    resolver: zodResolver(goalValuesSchema),
    defaultValues: goalValuesSchema.parse(goals),
    mode: 'onChange',
  });
}
