import type { ReactElement } from 'react';
import { formatAge, formatMoment, type Timestamp } from '@jobcard/domain';
import { useNow } from '../../hooks/useNow';

export function Age({ at }: { at: Timestamp }): ReactElement {
  return (
    <time dateTime={at} title={formatMoment(at)}>
      {formatAge(at, useNow())}
    </time>
  );
}
