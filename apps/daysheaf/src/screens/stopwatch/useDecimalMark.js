import { useFormatter } from '@daysheaf/ui';
import { useMemo } from 'react';

/** @returns {',' | '.'} The locale's decimal mark. Clock digits are Latin, so no other mark fits. */
export function useDecimalMark() {
  const { formatNumber } = useFormatter();
  return useMemo(() => (formatNumber(0.5).includes(',') ? ',' : '.'), [formatNumber]);
}
