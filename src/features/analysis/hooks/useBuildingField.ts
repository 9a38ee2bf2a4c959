import { useController } from 'react-hook-form';

import type { BuildingFormField, BuildingFormValues } from '../buildingForm';

interface BuildingField<Value> {
  value: Value;
  setValue: (value: Value) => void;
  onBlur: () => void;
  errorMessage: string | undefined;
}

/** Subscribes the calling component, and not the whole form, to one field. */
export function useBuildingField<Name extends BuildingFormField>(
  name: Name,
): BuildingField<BuildingFormValues[Name]> {
  const { field, fieldState } = useController<BuildingFormValues, Name>({ name });
  return {
    value: field.value as BuildingFormValues[Name],
    setValue: field.onChange,
    onBlur: field.onBlur,
    errorMessage: fieldState.error?.message,
  };
}
