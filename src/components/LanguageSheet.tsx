import type { ReactElement } from 'react';

import { type Language, LANGUAGE_ENDONYMS, LANGUAGES } from '../i18n/languages';
import { useTranslator } from '../i18n/TranslatorContext';
import { ChoiceSheet } from './ChoiceSheet';

const OPTIONS = LANGUAGES.map((language) => ({
  value: language,
  label: LANGUAGE_ENDONYMS[language],
}));

interface LanguageSheetProps {
  isVisible: boolean;
  onClose: () => void;
  onChange: (language: Language) => void;
}

export function LanguageSheet(props: LanguageSheetProps): ReactElement {
  const { t, language } = useTranslator();
  return (
    <ChoiceSheet {...props} title={t('settings.language')} options={OPTIONS} value={language} />
  );
}
