import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useRef } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { Coordinates } from '../../../geo/types';
import { useTranslator } from '../../../i18n/TranslatorContext';
import type { Building } from '../../../risk/building';
import { useServices } from '../../../services/ServicesContext';
import {
  type BuildingAnswers,
  type BuildingFormValues,
  createBuildingSchema,
  EMPTY_FORM_VALUES,
  toFormValues,
} from '../buildingForm';

export function isSamePoint(first: Coordinates, second: Coordinates): boolean {
  return first.lat === second.lat && first.lon === second.lon;
}

export function useBuildingForm(
  building: Building | undefined,
  location: Coordinates,
  resolvedCountryCode: string | null,
): UseFormReturn<BuildingFormValues, unknown, BuildingAnswers> {
  const translator = useTranslator();
  const currentYear = useServices().getCurrentDate().getFullYear();
  const resolver = useMemo(
    () => zodResolver(createBuildingSchema(translator, currentYear, resolvedCountryCode)),
    [translator, currentYear, resolvedCountryCode],
  );
  const form = useForm({
    defaultValues: building ? toFormValues(building) : EMPTY_FORM_VALUES,
    resolver,
    mode: 'onTouched',
    shouldFocusError: false,
  });

  // A country chosen for the previous location would score the new one against the wrong code.
  const { setValue } = form;
  const previousLocation = useRef(location);
  useEffect(() => {
    if (!isSamePoint(previousLocation.current, location)) setValue('countryCode', null);
    previousLocation.current = location;
  }, [location, setValue]);

  return form;
}
