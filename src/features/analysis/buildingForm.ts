import { z } from 'zod';

import { parseWholeNumber } from '../../geo/numberText';
import type { Translator } from '../../i18n/translator';
import {
  ASSUMED_SOIL_CLASS,
  IRREGULARITIES,
  MAX_FLOORS,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MIN_CONSTRUCTION_YEAR,
  MIN_FLOORS,
  SOIL_CLASSES,
  STRUCTURE_TYPES,
  WARNING_SIGNS,
  type BuildingInput,
  type BuildingLocation,
  type Irregularity,
  type SoilClass,
  type StructureType,
  type WarningSign,
} from '../../risk/building';

export const UNSURE_SOIL = 'UNSURE';
const MIN_FOUR_DIGIT_YEAR = 1000;

/** Null stands for an unanswered question: a default answer would lower the score unnoticed. */
export interface BuildingFormValues {
  /** The user's own or the saved choice; null follows the country of the location. */
  countryCode: string | null;
  name: string;
  constructionYear: string;
  floors: string;
  soil: SoilClass | typeof UNSURE_SOIL | null;
  structureType: StructureType | null;
  /** An empty array is the answer "none of these". */
  irregularities: Irregularity[] | null;
  warningSigns: WarningSign[];
  notes: string;
}

export type BuildingFormField = keyof BuildingFormValues;
export type BuildingAnswers = Omit<BuildingInput, keyof BuildingLocation>;

export const EMPTY_FORM_VALUES: BuildingFormValues = {
  countryCode: null,
  name: '',
  constructionYear: '',
  floors: '',
  soil: null,
  structureType: null,
  irregularities: null,
  warningSigns: [],
  notes: '',
};

export function toFormValues(building: BuildingInput): BuildingFormValues {
  return {
    countryCode: building.countryCode,
    name: building.name,
    constructionYear: String(building.constructionYear),
    floors: String(building.floors),
    soil: building.isSoilAssumed ? UNSURE_SOIL : building.soilClass,
    structureType: building.structureType,
    irregularities: building.irregularities,
    warningSigns: building.warningSigns,
    notes: building.notes,
  };
}

/** Adds or removes `option`. The result has the order of `options`, whatever the order of taps. */
export function toggleOption<Option>(
  options: readonly Option[],
  selectedOptions: readonly Option[],
  option: Option,
): Option[] {
  return options.filter((each) => selectedOptions.includes(each) !== (each === option));
}

export function createYearSchema(
  { t }: Translator,
  currentYear: number,
): z.ZodType<number, string> {
  return z
    .string()
    .transform(parseWholeNumber)
    .pipe(
      z
        .number(t('form.year.invalid'))
        .min(MIN_FOUR_DIGIT_YEAR, t('form.year.invalid'))
        .min(MIN_CONSTRUCTION_YEAR, t('form.year.tooEarly', { min: MIN_CONSTRUCTION_YEAR }))
        .max(currentYear, t('form.year.tooLate', { max: currentYear })),
    );
}

export function createBuildingSchema(
  translator: Translator,
  currentYear: number,
  resolvedCountryCode: string | null,
): z.ZodType<BuildingAnswers, BuildingFormValues> {
  const { t } = translator;
  const floorsMessage = t('form.floors.invalid', { min: MIN_FLOORS, max: MAX_FLOORS });
  const soilOptions = [...SOIL_CLASSES, UNSURE_SOIL] as const;

  return z
    .object({
      countryCode: z
        .string()
        .nullable()
        .transform((countryCode) => countryCode ?? resolvedCountryCode)
        .pipe(z.string(t('form.country.required'))),
      name: z
        .string()
        .trim()
        .min(1, t('form.name.required'))
        .max(MAX_NAME_LENGTH, t('form.tooLong', { max: MAX_NAME_LENGTH })),
      constructionYear: createYearSchema(translator, currentYear),
      floors: z
        .string()
        .transform(parseWholeNumber)
        .pipe(
          z.number(floorsMessage).min(MIN_FLOORS, floorsMessage).max(MAX_FLOORS, floorsMessage),
        ),
      soil: z
        .enum(soilOptions)
        .nullable()
        .pipe(z.enum(soilOptions, t('form.soil.required'))),
      structureType: z
        .enum(STRUCTURE_TYPES)
        .nullable()
        .pipe(z.enum(STRUCTURE_TYPES, t('form.structure.required'))),
      irregularities: z
        .array(z.enum(IRREGULARITIES))
        .nullable()
        .pipe(z.array(z.enum(IRREGULARITIES), t('form.regularity.required'))),
      warningSigns: z.array(z.enum(WARNING_SIGNS)),
      notes: z
        .string()
        .trim()
        .max(MAX_NOTES_LENGTH, t('form.tooLong', { max: MAX_NOTES_LENGTH })),
    })
    .transform(({ soil, ...answers }) => ({
      ...answers,
      soilClass: soil === UNSURE_SOIL ? ASSUMED_SOIL_CLASS : soil,
      isSoilAssumed: soil === UNSURE_SOIL,
    }));
}
