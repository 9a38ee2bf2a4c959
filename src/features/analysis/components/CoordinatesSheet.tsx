import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { type CoordinateError, parseCoordinates } from '../../../geo/coordinateText';
import type { Coordinates } from '../../../geo/types';
import { isolateLtrText } from '../../../i18n/bidi';
import { useTranslator } from '../../../i18n/TranslatorContext';

const EXAMPLE_COORDINATES = '41.0082,\u00a028.9784';

interface CoordinatesSheetProps {
  isVisible: boolean;
  onClose: () => void;
  onSubmit: (coordinates: Coordinates) => void;
}

export function CoordinatesSheet({
  isVisible,
  onClose,
  onSubmit,
}: CoordinatesSheetProps): ReactElement {
  const { t } = useTranslator();
  return (
    <BottomSheet isVisible={isVisible} title={t('locate.coordinates.title')} onClose={onClose}>
      <CoordinatesForm onSubmit={onSubmit} />
    </BottomSheet>
  );
}

/** Holds the text inside the sheet's portal: a value passed in arrives late and moves the caret. */
function CoordinatesForm({ onSubmit }: Pick<CoordinatesSheetProps, 'onSubmit'>): ReactElement {
  const { t, isRtl } = useTranslator();
  const [text, setText] = useState('');
  const [error, setError] = useState<CoordinateError | null>(null);
  const example = isRtl ? isolateLtrText(EXAMPLE_COORDINATES) : EXAMPLE_COORDINATES;
  const errorMessage = error ? t(`locate.coordinates.errors.${error}`) : undefined;
  useAnnouncement(errorMessage);

  function submitText(): void {
    const result = parseCoordinates(text);
    if ('error' in result) setError(result.error);
    else onSubmit(result.coordinates);
  }

  return (
    <>
      <Text isSecondary>{t('locate.coordinates.hint', { example })}</Text>
      <TextField
        label={t('locate.coordinates.label')}
        value={text}
        onChangeText={(newText) => {
          setText(newText);
          setError(null);
        }}
        errorMessage={errorMessage}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={submitText}
        style={styles.input}
      />
      <Button label={t('locate.coordinates.submit')} icon="map-marker" onPress={submitText} />
    </>
  );
}

// A right-to-left paragraph would display the two numbers in the opposite order.
const styles = StyleSheet.create({ input: { direction: 'ltr', writingDirection: 'ltr' } });
