import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import type { Visit } from '../../domain/visit';
import { useServices } from '../../services/ServicesContext';
import { useDiary } from '../../store/DiaryContext';
import {
  createBlankValues,
  createVisitFormSchema,
  toFormValues,
  type VisitFormOutput,
  type VisitFormValues,
} from './visitFormValues';

export type VisitFormControl = Control<
  VisitFormValues,
  unknown,
  VisitFormOutput
>;

/** The form state of `visit`, or of a new visit if it is null. */
export function useVisitForm(visit: Visit | null) {
  const { store } = useDiary();
  const { clock, locale } = useServices();
  const [formOptions] = useState(() => {
    const { people, settings } = store.getState();
    const decimalSeparator = locale.getDecimalSeparator();
    return {
      defaultValues: visit
        ? toFormValues(visit, people, decimalSeparator)
        : createBlankValues(clock.now(), settings.currency),
      resolver: zodResolver(
        createVisitFormSchema({
          clock,
          decimalSeparator,
          storedDate: visit?.date,
        }),
      ),
    };
  });
  return useForm<VisitFormValues, unknown, VisitFormOutput>({
    ...formOptions,
    mode: 'onTouched',
    // `useErrorScroll` reveals the first error, which can belong to a field without an input.
    shouldFocusError: false,
  });
}
