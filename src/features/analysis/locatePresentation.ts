import type { IconName } from '../../components/Icon';
import type { Translator } from '../../i18n/translator';
import type { BuildingLocation } from '../../risk/building';
import type { Tone } from '../../theme/colors';
import { type LocateStatus, REQUIRED_ACCURACY_M } from './locateStatus';

/** A step with which the user can obtain a fix; each is a method of `DeviceLocation`. */
export type RecoveryAction = 'requestPermission' | 'openSettings' | 'restart';

export interface LocatePresentation {
  /** Null shows a spinner. */
  icon: IconName | null;
  tone: Tone;
  title: string;
  message?: string;
  warning?: { title: string; message: string };
  /** The first is the main one. */
  recoveryActions?: RecoveryAction[];
  /** Spoken in place of a `title` that changes with every fix. */
  announcement?: string;
}

function formatAccuracy({ accuracyM }: BuildingLocation, translator: Translator): string {
  if (accuracyM === null) return translator.t('locate.unknownAccuracy');
  return translator.t('locate.accuracy', { distance: translator.formatShortDistance(accuracyM) });
}

function getBasePresentation(status: LocateStatus, translator: Translator): LocatePresentation {
  const { t } = translator;
  const getTexts = (
    key: 'asking' | 'denied' | 'disabled' | 'failed' | 'searching' | 'noFix' | 'pin' | 'initial',
  ): { title: string; message: string } => ({
    title: t(`locate.status.${key}.title`),
    message: t(`locate.status.${key}.message`),
  });

  switch (status.kind) {
    case 'checking':
      return { icon: null, tone: 'PRIMARY', ...getTexts('asking') };
    case 'undetermined':
      return {
        icon: 'map-marker-question',
        tone: 'PRIMARY',
        ...getTexts('asking'),
        recoveryActions: ['requestPermission'],
      };
    case 'denied':
      return {
        icon: 'map-marker-off',
        tone: 'MODERATE',
        ...getTexts('denied'),
        recoveryActions: status.canAskAgain
          ? ['requestPermission', 'openSettings']
          : ['openSettings'],
      };
    case 'disabled':
      return {
        icon: 'crosshairs-off',
        tone: 'MODERATE',
        ...getTexts('disabled'),
        // Android's quick settings change the switch without sending the app to the background.
        recoveryActions: ['openSettings', 'restart'],
      };
    case 'failed':
      return {
        icon: 'map-marker-alert',
        tone: 'VERY_HIGH',
        ...getTexts('failed'),
        recoveryActions: ['restart'],
      };
    case 'searching':
      return { icon: null, tone: 'PRIMARY', ...getTexts('searching') };
    case 'noFix':
      return { icon: 'crosshairs-question', tone: 'MODERATE', ...getTexts('noFix') };
    case 'improving':
      return {
        icon: null,
        tone: 'PRIMARY',
        title: formatAccuracy(status.location, translator),
        message: t('locate.status.improving.message', {
          distance: translator.formatShortDistance(REQUIRED_ACCURACY_M),
        }),
        announcement: t('locate.status.searching.title'),
      };
    case 'lowAccuracy':
      return {
        icon: 'map-marker-radius',
        tone: 'MODERATE',
        title: formatAccuracy(status.location, translator),
        warning: { title: t('locate.lowAccuracy.title'), message: t('locate.lowAccuracy.message') },
        announcement: t('locate.lowAccuracy.title'),
      };
    case 'accurate':
      return {
        icon: 'map-marker-check',
        tone: 'LOW',
        title: formatAccuracy(status.location, translator),
        announcement: t('locate.found'),
      };
    case 'pin':
    case 'initial':
      return { icon: 'map-marker', tone: 'PRIMARY', ...getTexts(status.kind) };
  }
}

export function getLocatePresentation(
  status: LocateStatus,
  translator: Translator,
): LocatePresentation {
  const presentation = getBasePresentation(status, translator);
  if (!('isApproximate' in status && status.isApproximate)) return presentation;

  // Neither waiting nor moving improves an approximate fix, so the advice to do so is replaced.
  const { t } = translator;
  return {
    ...presentation,
    message: undefined,
    warning: {
      title: presentation.warning?.title ?? t('locate.approximate.title'),
      message: t('locate.approximate.message'),
    },
    recoveryActions: ['openSettings'],
  };
}
