import { type ReactElement, useRef } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useTranslator } from '../../../i18n/TranslatorContext';
import type { Building, BuildingLocation } from '../../../risk/building';
import { useDatasets } from '../../../store/useDatasets';
import { CARD_GAP, getBottomMargin, GUTTER } from '../../../theme/layout';
import { isSamePoint, useBuildingForm } from '../hooks/useBuildingForm';
import { useCountryResolution } from '../hooks/useCountryResolution';
import { useFirstErrorScroll } from '../hooks/useFirstErrorScroll';
import { useSaveBuilding } from '../hooks/useSaveBuilding';
import { BasicsCard } from './BasicsCard';
import { DiscardChangesSheet } from './DiscardChangesSheet';
import { LocationCard } from './LocationCard';
import { NotesCard } from './NotesCard';
import { RegularityCard } from './RegularityCard';
import { SoilCard } from './SoilCard';
import { StructureCard } from './StructureCard';
import { SubmitSection } from './SubmitSection';
import { WarningSignsCard } from './WarningSignsCard';

/** Leaves room above the keyboard for the error or the note under the focused field. */
const KEYBOARD_OFFSET = 96;

interface BuildingFormProps {
  /** Undefined for a new building. */
  building: Building | undefined;
  location: BuildingLocation;
}

export function BuildingForm({ building, location }: BuildingFormProps): ReactElement {
  const { t } = useTranslator();
  const insets = useSafeAreaInsets();
  const datasetsState = useDatasets();
  const resolution = useCountryResolution(datasetsState, location);
  const resolvedCountryCode = resolution?.countryCode ?? null;

  const form = useBuildingForm(building, location, resolvedCountryCode);
  const countryCode =
    useWatch({ control: form.control, name: 'countryCode' }) ?? resolvedCountryCode;
  const hasMoved = building !== undefined && !isSamePoint(building, location);
  const hasChanges = form.formState.isDirty || hasMoved;

  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const { createSectionRef, showFirstError } = useFirstErrorScroll(scrollViewRef, contentRef);
  const { saveState, saveBuilding } = useSaveBuilding(building?.id);
  const submitForm = form.handleSubmit(
    (answers) => saveBuilding({ ...answers, ...location }),
    showFirstError,
  );

  // A new form has the button at its end, so that the user passes the optional warning signs.
  const hasFailed = datasetsState.status === 'failed' || saveState.status === 'failed';
  const isSubmitPinned = building !== undefined || hasFailed;
  const submitSection = (
    <SubmitSection
      label={t(building ? 'form.saveAndAnalyse' : 'form.analyse')}
      datasetsState={datasetsState}
      saveState={saveState}
      onSubmit={() => void submitForm()}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title={t('form.title')} subtitle={building ? undefined : t('form.step')} />
      }
      footer={isSubmitPinned && submitSection}
    >
      <FormProvider {...form}>
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          bottomOffset={KEYBOARD_OFFSET}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        >
          <View ref={contentRef} style={styles.content}>
            <BasicsCard ref={createSectionRef('basics')} countryCode={countryCode} />
            <LocationCard
              ref={createSectionRef('location')}
              location={location}
              countryCode={countryCode}
              resolution={resolution}
              isResolving={datasetsState.status === 'loading'}
            />
            <SoilCard ref={createSectionRef('soil')} />
            <StructureCard ref={createSectionRef('structure')} />
            <RegularityCard ref={createSectionRef('regularity')} />
            <WarningSignsCard />
            <NotesCard ref={createSectionRef('notes')} />
            {!isSubmitPinned && (
              <View style={[styles.submit, { marginBottom: getBottomMargin(insets.bottom) }]}>
                {submitSection}
              </View>
            )}
          </View>
        </KeyboardAwareScrollView>
      </FormProvider>
      <DiscardChangesSheet hasChanges={hasChanges && saveState.status !== 'saved'} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: 4, gap: CARD_GAP },
  submit: { gap: CARD_GAP },
});
