import { useRef } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { Keyboard, type ScrollView, type View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import type { VisitFormValues } from './visitFormValues';

/** The fields that can be refused, from the top of the form down. */
const SECTION_NAMES = ['date', 'dishes', 'spent', 'note'] as const;

type SectionName = (typeof SECTION_NAMES)[number];

/** Scrolls the form to its first refused field. Each section is a direct child of the scroll view. */
export function useErrorScroll() {
  const scrollRef = useRef<ScrollView>(null);
  const sections = useRef(new Map<SectionName, View | null>());

  const registerSection = (name: SectionName) => (view: View | null) => {
    sections.current.set(name, view);
  };

  function scrollToError(errors: FieldErrors<VisitFormValues>) {
    const name = SECTION_NAMES.find(sectionName => errors[sectionName]);
    if (name) {
      Keyboard.dismiss();
      sections.current.get(name)?.measure((_left, top) => {
        scrollRef.current?.scrollTo({ y: Math.max(0, top - SPACING.sm) });
      });
    }
  }

  return { scrollRef, registerSection, scrollToError };
}
