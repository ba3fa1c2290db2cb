import { z } from 'zod';
import {
  parseAmount,
  toAmountText,
  type DecimalSeparator,
} from '../../domain/parseAmount';
import { findPeople, type Person } from '../../domain/person';
import {
  createTextSchema,
  personNameSchema,
  visitFieldsSchema,
} from '../../domain/schemas';
import { MAX_DISH_NAME_LENGTH, type Visit } from '../../domain/visit';
import { isFutureVisitDate, toVisitDate } from '../../domain/visitDate';
import type { Clock } from '../../services/device';

interface SchemaOptions {
  clock: Clock;
  decimalSeparator: DecimalSeparator;
  /** The edited visit's date, which stays valid even if the device's clock is behind it. */
  storedDate: string | undefined;
}

/** Turns the form's text into a visit's fields. An issue's message is a code. */
export function createVisitFormSchema({
  clock,
  decimalSeparator,
  storedDate,
}: SchemaOptions) {
  return visitFieldsSchema.extend({
    date: visitFieldsSchema.shape.date.refine(
      date => date === storedDate || !isFutureVisitDate(date, clock.now()),
      'future',
    ),
    dishes: z
      .array(
        z.object({
          name: createTextSchema(MAX_DISH_NAME_LENGTH),
          again: z.boolean(),
        }),
      )
      .transform(dishes => dishes.filter(dish => dish.name !== '')),
    companionNames: z.array(personNameSchema),
    spent: z.string().transform((text, context) => {
      const result = parseAmount(text, decimalSeparator);
      if (!result.ok) {
        context.addIssue(result.error);
        return null;
      }
      return result.value;
    }),
  });
}

type VisitFormSchema = ReturnType<typeof createVisitFormSchema>;
export type VisitFormValues = z.input<VisitFormSchema>;
export type VisitFormOutput = z.output<VisitFormSchema>;

export function createBlankValues(
  now: Date,
  currency: string,
): VisitFormValues {
  return {
    date: toVisitDate(now),
    dishes: [],
    companionNames: [],
    spent: '',
    currency,
    note: '',
  };
}

export function toFormValues(
  visit: Visit,
  people: readonly Person[],
  decimalSeparator: DecimalSeparator,
): VisitFormValues {
  return {
    date: visit.date,
    dishes: visit.dishes,
    companionNames: findPeople(people, visit.personIds).map(
      person => person.name,
    ),
    spent: toAmountText(visit.spent, decimalSeparator),
    currency: visit.currency,
    note: visit.note,
  };
}
