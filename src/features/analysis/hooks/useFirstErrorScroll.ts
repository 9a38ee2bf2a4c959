import { type RefCallback, type RefObject, useRef } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { AccessibilityInfo, Keyboard, type ScrollView, type View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { BuildingFormField, BuildingFormValues } from '../buildingForm';

type FormSection = 'basics' | 'location' | 'soil' | 'structure' | 'regularity' | 'notes';

/** The fields that can be invalid, from the top of the form to the bottom. */
const FIELD_SECTIONS: [BuildingFormField, FormSection][] = [
  ['name', 'basics'],
  ['constructionYear', 'basics'],
  ['floors', 'basics'],
  ['countryCode', 'location'],
  ['soil', 'soil'],
  ['structureType', 'structure'],
  ['irregularities', 'regularity'],
  ['notes', 'notes'],
];

interface FirstErrorScroll {
  createSectionRef: (section: FormSection) => RefCallback<View>;
  /** Scrolls to the section of the topmost error, and announces that error. */
  showFirstError: (errors: FieldErrors<BuildingFormValues>) => void;
}

export function useFirstErrorScroll(
  scrollViewRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>,
  contentRef: RefObject<View | null>,
): FirstErrorScroll {
  const sectionViews = useRef<Partial<Record<FormSection, View | null>>>({});
  const isMotionReduced = useReducedMotion();

  function showFirstError(errors: FieldErrors<BuildingFormValues>): void {
    const firstError = FIELD_SECTIONS.find(([field]) => errors[field]);
    if (!firstError || !contentRef.current) return;
    const [field, section] = firstError;

    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(errors[field]?.message ?? '');
    sectionViews.current[section]?.measureLayout(contentRef.current, (_x, y) =>
      scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced }),
    );
  }

  return {
    createSectionRef: (section) => (view) => {
      sectionViews.current[section] = view;
    },
    showFirstError,
  };
}
