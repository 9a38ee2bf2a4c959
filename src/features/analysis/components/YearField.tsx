import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { TextField } from '../../../components/TextField';
import { useTranslator } from '../../../i18n/TranslatorContext';
import type { BuildingFormValues } from '../buildingForm';
import { useBuildingField } from '../hooks/useBuildingField';

const YEAR_LENGTH = 4;

export function YearField(): ReactElement {
  const { t } = useTranslator();
  const { trigger } = useFormContext<BuildingFormValues>();
  const { value, setValue, onBlur, errorMessage } = useBuildingField('constructionYear');

  function changeText(text: string): void {
    setValue(text);
    // A complete year is validated at once, since a number pad has no key that leaves the field.
    if (errorMessage || text.trim().length >= YEAR_LENGTH) void trigger('constructionYear');
  }

  return (
    <TextField
      label={t('form.year.label')}
      value={value}
      onChangeText={changeText}
      onBlur={onBlur}
      errorMessage={errorMessage}
      keyboardType="number-pad"
    />
  );
}
