import { CommonActions, useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';

import { useTranslator } from '../../../i18n/TranslatorContext';
import type { BuildingInput } from '../../../risk/building';
import { analyzeBuilding } from '../../../store/buildingThunks';
import { getErrorMessage } from '../../../store/errorMessage';
import { useAppDispatch } from '../../../store/hooks';

export type SaveState =
  | { status: 'idle' | 'saving' }
  | { status: 'failed'; errorMessage: string }
  | { status: 'saved'; buildingId: string };

interface SaveBuilding {
  saveState: SaveState;
  /** Analyses and stores `input`, then opens its report directly above the tabs. */
  saveBuilding: (input: BuildingInput) => Promise<void>;
}

/** Updates the building `buildingId`, or creates one when it is undefined. */
export function useSaveBuilding(buildingId: string | undefined): SaveBuilding {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const translator = useTranslator();
  const [saveState, setSaveState] = useState<SaveState>({ status: 'idle' });
  // The second tap of a double tap can arrive before the render that disables the button.
  const isLocked = useRef(false);

  // Navigates from an effect, because the unsaved-changes guard is lifted only by the next render.
  useEffect(() => {
    if (saveState.status !== 'saved') return;
    const reportRoute = { name: 'Report', params: { buildingId: saveState.buildingId } };
    navigation.dispatch((state) =>
      CommonActions.reset({
        ...state,
        index: 1,
        routes: [...state.routes.slice(0, 1), reportRoute],
      }),
    );
  }, [navigation, saveState]);

  async function saveBuilding(input: BuildingInput): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setSaveState({ status: 'saving' });
    try {
      const { building } = await dispatch(analyzeBuilding({ input, buildingId }));
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
      setSaveState({ status: 'saved', buildingId: building.id });
    } catch (error) {
      isLocked.current = false;
      setSaveState({ status: 'failed', errorMessage: getErrorMessage(error, translator) });
    }
  }

  return { saveState, saveBuilding };
}
