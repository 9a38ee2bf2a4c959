import type { ReactElement } from 'react';

import { useColors } from '../theme/useColors';
import { Icon } from './Icon';

export type SelectionRole = 'radio' | 'checkbox';

const ICONS = {
  radio: { selected: 'check-circle', unselected: 'circle-outline' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
} as const;

interface SelectionMarkProps {
  role: SelectionRole;
  isSelected: boolean;
}

export function SelectionMark({ role, isSelected }: SelectionMarkProps): ReactElement {
  const colors = useColors();
  return isSelected ? (
    <Icon name={ICONS[role].selected} color={colors.primary} />
  ) : (
    <Icon name={ICONS[role].unselected} color={colors.controlBorder} />
  );
}
