import type { ReactElement } from 'react';

import { FieldFrame, type FieldFrameProps } from '@/components/ui/FieldFrame';
import { isCalendarDate } from '@/domain/dates';
import { useFormatter } from '@/hooks/useFormatter';
import { DateTimeInput } from '@/platform/DateTimeInput';

interface DateFieldProps extends FieldFrameProps {
  mode?: 'date' | 'time';
  /** `YYYY-MM-DD`, or `HH:mm` in time mode. */
  value: string | null;
  maxDate?: string;
  onChange: (value: string | null) => void;
}

export function DateField(props: DateFieldProps): ReactElement {
  const { mode = 'date', value, maxDate, onChange, ...frameProps } = props;
  const formatter = useFormatter();
  return (
    <FieldFrame {...frameProps}>
      <DateTimeInput
        mode={mode}
        label={frameProps.label}
        value={value}
        initialValue={formatter.getCurrentTime()[mode]}
        displayText={value && isCalendarDate(value) ? formatter.formatDate(value) : value}
        maxDate={maxDate}
        isInvalid={Boolean(frameProps.error)}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
